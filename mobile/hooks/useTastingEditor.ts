import {
  buildTastingForm,
  extractTastingFields,
  type TastingFields,
  tastingFieldsSchema,
} from '@kikicho/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/services';
import { discardDraft, saveDraft } from '@/services/store/drafts';
import type { TastingEditorData } from '@/services/store/editor-data';
import { hasScanOrTasting, saveEntry } from '@/services/store/logging';
import { setNextGlass } from '@/services/store/tasting-defaults';
import { pickChangedFields } from '@/services/store/write-record';
import { useForm } from './useForm';
import { useSaveConfirmation } from './useQuota';

export function useTastingEditor({
  id,
  subject,
  original,
  draft,
  initialFields,
}: TastingEditorData) {
  const { t } = useTranslation();
  const { journal } = useSession();
  const confirmSave = useSaveConfirmation();
  const form = useForm(buildTastingForm(initialFields), (values) =>
    tastingFieldsSchema.safeParse(extractTastingFields(values)),
  );
  const { values, isChanged } = form;
  const isSavedRef = useRef(false);

  // Every change goes to the draft, so a new tasting survives the app being closed.
  useEffect(() => {
    if (!draft || !isChanged || isSavedRef.current) return;
    saveDraft(journal, { ...draft, tasting: extractTastingFields(values) }).catch(console.warn);
  }, [journal, draft, values, isChanged]);

  async function saveFields(
    tasting: TastingFields,
    { hasNextGlass } = { hasNextGlass: false },
  ): Promise<void> {
    if (draft) await setNextGlass(journal, hasNextGlass ? tasting : null);
    if (subject) {
      const changes = { ...pickChangedFields(original, tasting), id, sakeId: subject.sake.id };
      confirmSave(t('tasting.saved'), await saveEntry(journal, { ...changes, kind: 'tasting' }));
    } else if (draft) {
      await saveDraft(journal, { ...draft, tasting });
      confirmSave(t('drafts.kept'));
    }
    isSavedRef.current = true;
  }

  /** Restores the draft as it was opened, or deletes it if this editor created it. */
  async function discardChanges(): Promise<void> {
    if (!draft) return;
    await (hasScanOrTasting(draft) ? saveDraft(journal, draft) : discardDraft(journal, draft.id));
  }

  return { form, saveFields, discardChanges };
}
