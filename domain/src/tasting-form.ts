import type { TastingFields } from './records';

export interface TagInput {
  tags: string[];
  /** Typed but not yet confirmed as a chip. Saving includes it. */
  pendingText: string;
}

export interface TastingFormValues extends Omit<
  TastingFields,
  'pairings' | 'companions' | 'place'
> {
  pairings: TagInput;
  companions: TagInput;
  place: string;
}

export function collectTags({ tags, pendingText }: TagInput): string[] {
  return [...new Set([...tags, pendingText.trim()])].filter(Boolean);
}

export function buildTastingForm(tasting: TastingFields): TastingFormValues {
  return {
    ...tasting,
    pairings: { tags: tasting.pairings, pendingText: '' },
    companions: { tags: tasting.companions, pendingText: '' },
    place: tasting.place ?? '',
  };
}

/** Does not validate, so that an incomplete tasting can be stored as a draft. */
export function extractTastingFields(form: TastingFormValues): TastingFields {
  return {
    ...form,
    pairings: collectTags(form.pairings),
    companions: collectTags(form.companions),
    place: form.place.trim() || null,
  };
}
