import { buildSakeForm, parseSakeForm, type Sake, type SakeFormResult } from '@kikicho/domain';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { useSession } from '@/context/services';
import { useForm } from '@/hooks/useForm';
import { useSaveConfirmation } from '@/hooks/useQuota';
import { getLocalDate } from '@/services/local-date';
import { goBack } from '@/services/navigation';
import { pickChangedFields, saveRecord } from '@/services/store/write-record';
import { SakeFields } from './SakeFields';

/** Corrects one of the user's own sake. */
export function SakeEditor({ sake }: { sake: Sake }) {
  const { t } = useTranslation();
  const { journal } = useSession();
  const confirmSave = useSaveConfirmation();
  const form = useForm({ ...buildSakeForm(sake), barcodes: sake.barcodes }, (values) =>
    parseSakeForm(values, getLocalDate()),
  );

  async function saveSake({ facts }: SakeFormResult): Promise<void> {
    await saveRecord(journal, { ...pickChangedFields(sake, facts), kind: 'sake', id: sake.id });
    confirmSave(t('common.saved'));
  }

  return (
    <EditorScreen title={t('sake.editTitle')} form={form} onSave={saveSake} onExit={goBack}>
      <SakeFields form={form} />
    </EditorScreen>
  );
}
