import { z } from 'zod';
import type { Bottle, Tasting } from './records';

export const FREE_SCANS_PER_MONTH = 10;
export const MAX_EARNED_SCANS_PER_MONTH = 10;

export const quotaSchema = z.object({
  /** YYYY-MM in Japan time. */
  month: z.string(),
  used: z.int(),
  earned: z.int(),
  remaining: z.int(),
});
export type Quota = z.infer<typeof quotaSchema>;

/** `rewardCount` is the number of earning events in `month`; those past the cap add nothing. */
export function calculateQuota(month: string, used: number, rewardCount: number): Quota {
  const earned = Math.min(rewardCount, MAX_EARNED_SCANS_PER_MONTH);
  return { month, used, earned, remaining: Math.max(0, FREE_SCANS_PER_MONTH + earned - used) };
}

/** Free scans are spent before earned ones. */
export function splitRemainingScans(quota: Quota): { free: number; earned: number } {
  const free = Math.max(0, FREE_SCANS_PER_MONTH - quota.used);
  return { free, earned: quota.remaining - free };
}

export function canEarnScan(quota: Quota): boolean {
  return quota.earned < MAX_EARNED_SCANS_PER_MONTH;
}

/** True for a record that is, or has been, a shared review or a purchase log. */
export function qualifiesForReward(record: Bottle | Tasting): boolean {
  if (record.rewardedTo !== null) return true;
  if (record.deleted) return false;
  return record.kind === 'tasting' ? record.shared : record.purchasedAt !== null;
}
