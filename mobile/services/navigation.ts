import { router } from 'expo-router';
import type { Draft } from './store/drafts';

export const JOURNAL_SECTIONS = ['history', 'cellar', 'wishlist'] as const;
export type JournalSection = (typeof JOURNAL_SECTIONS)[number];

/** A screen opened by a deep link has no history, so it goes to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

let journalResetCount = 0;

/** Opens a list at its top and with no filter, so that the entry just saved is visible. */
export function showJournal(section: JournalSection): void {
  journalResetCount += 1;
  const href = { pathname: '/journal', params: { section, resetKey: journalResetCount } };
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

/** Returns the route of the first step that `draft` has not completed. */
export function getDraftRoute(draft: Draft): string {
  if (draft.sakeId && draft.tasting) return `/tasting/edit?draftId=${draft.id}`;
  return `${draft.sakeForm ? '/sake/new' : '/scan'}?draftId=${draft.id}`;
}
