import { z } from 'zod';
import { idSchema } from './fields';
import { sakeSchema } from './sake';

export const COMMUNITY_REVIEW_COUNT = 6;

export const reviewSchema = z.object({
  id: idSchema,
  tastingId: idSchema,
  displayName: z.string(),
  sakeId: idSchema,
  sake: sakeSchema,
  rating: z.number(),
  notes: z.string(),
  /** When the tasting was first shared. */
  createdAt: z.string(),
});
export type Review = z.infer<typeof reviewSchema>;
