import {
  buildSakeForm,
  fillBlankFields,
  fillFormIdentity,
  type LabelDetails,
  parseSakeForm,
} from '@kikicho/domain';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackLabelOffer } from '@/components/scan/BackLabelOffer';
import { ScanResult } from '@/components/scan/ScanResult';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { useSession } from '@/context/services';
import { useAction } from '@/hooks/useAction';
import { useDraftDelete } from '@/hooks/useEntries';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { getLocalDate } from '@/services/local-date';
import { showJournal } from '@/services/navigation';
import { type Draft, saveDraft } from '@/services/store/drafts';
import type { EntryKind } from '@/services/store/entries';
import { confirmSake, hasScanOrTasting } from '@/services/store/logging';
import { LogActions } from './LogActions';
import { NameSuggestions } from './NameSuggestions';
import { SakeFields } from './SakeFields';

export function NewSakeForm({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { journal } = useSession();
  const { photoId, reading } = draft;
  const form = useForm(draft.sakeForm ?? buildSakeForm(null), (values) =>
    parseSakeForm(values, getLocalDate()),
  );
  const { values, updateValues } = form;
  const [hasBackLabel, setHasBackLabel] = useState(draft.hasBackLabel ?? false);
  const nameQuery = values.typedName?.trim();
  // The server may have charged for this photo before its response was lost.
  const canReadLabel = !reading && !nameQuery && values.brewery === '';
  const isSavedRef = useRef(false);
  const editedDraft = { ...draft, hasBackLabel, sakeForm: values };

  const deleteDraft = useDraftDelete();
  const [keepAsDraft] = useAction(async (leaveScreen: () => void) => {
    await saveDraft(journal, editedDraft);
    isSavedRef.current = true;
    leaveScreen();
  });
  useLeaveGuard({
    isSavedRef,
    isChanged: form.isChanged || photoId !== undefined,
    saveLabel: t('drafts.keep'),
    onSave: () => keepAsDraft(() => showJournal('history')),
    // Discarding this form must not discard a tasting that was written earlier.
    onDiscard: draft.tasting ? undefined : () => deleteDraft(editedDraft),
  });

  const [saveSake] = useAction(async (kind: EntryKind) => {
    const result = form.validateForm();
    if (!result) return;
    const sakeId = await confirmSake(journal, editedDraft, result);
    isSavedRef.current = true;
    router.replace({
      pathname: `/${kind}/edit`,
      params: {
        sakeId,
        ...(hasScanOrTasting(draft) && { draftId: draft.id }),
        ...(result.bottlingDate && { bottlingDate: result.bottlingDate }),
      },
    });
  });

  async function applyBackLabel(details: LabelDetails): Promise<void> {
    const sakeForm = fillBlankFields(values, details);
    await saveDraft(journal, { ...draft, hasBackLabel: true, sakeForm });
    updateValues(sakeForm);
    setHasBackLabel(true);
  }

  return (
    <FormScreen
      title={t(reading ? 'scan.resultTitle' : 'sake.newTitle')}
      failedSubmitCount={form.failedSubmitCount}
      footer={<LogActions onSelect={saveSake} />}
    >
      {photoId !== undefined && (
        <ScanResult
          photoId={photoId}
          reading={reading}
          name={values.prefilledName}
          onSelectCandidate={(identity) => updateValues(fillFormIdentity(values, identity))}
        >
          {reading && (
            <BackLabelOffer frontScanId={photoId} isUsed={hasBackLabel} onRead={applyBackLabel} />
          )}
          {canReadLabel && (
            <Button
              variant="secondary"
              label={t('scan.readPhoto')}
              onPress={() => keepAsDraft(() => router.replace(`/scan?draftId=${draft.id}`))}
            />
          )}
        </ScanResult>
      )}
      <SakeFields
        hasBottlingDate
        form={form}
        lowConfidenceFields={reading?.lowConfidenceFields}
        nameSuggestions={
          nameQuery ? (
            <NameSuggestions query={nameQuery} values={values} onSelect={updateValues} />
          ) : null
        }
      />
    </FormScreen>
  );
}
