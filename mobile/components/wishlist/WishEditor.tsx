import { WISH_REASONS, type WishFields, wishFieldsSchema } from '@kikicho/domain';
import { useTranslation } from 'react-i18next';
import { SakeSummary } from '@/components/sake/SakeSummary';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { useSession } from '@/context/services';
import { useForm } from '@/hooks/useForm';
import { useSaveConfirmation } from '@/hooks/useQuota';
import { showJournal } from '@/services/navigation';
import type { EditorData } from '@/services/store/editor-data';
import { saveEntry } from '@/services/store/logging';
import { pickChangedFields } from '@/services/store/write-record';

const NEW_WISH: WishFields = { reason: 'curious', note: null };

export function WishEditor({ data, draftId }: { data: EditorData<WishFields>; draftId?: string }) {
  const { t } = useTranslation();
  const { journal } = useSession();
  const confirmSave = useSaveConfirmation();
  const { id, subject, original } = data;
  const form = useForm(original ?? NEW_WISH, (values) => wishFieldsSchema.safeParse(values));
  const { values, errors, updateValues } = form;

  async function saveFields(fields: WishFields): Promise<void> {
    const changes = { ...pickChangedFields(original, fields), id, sakeId: subject.sake.id };
    await saveEntry(journal, { ...changes, kind: 'wish' }, { draftId });
    confirmSave(t('wishlist.saved'));
  }

  return (
    <EditorScreen
      title={t('journal.wishlist')}
      form={form}
      onSave={saveFields}
      onExit={() => showJournal('wishlist')}
    >
      <SakeSummary sake={subject.sake} photoId={subject.photoId} />
      <Section isPanel title={t('wishlist.reason')}>
        <SegmentedControl
          label={t('wishlist.reason')}
          options={WISH_REASONS.map((value) => ({ value, label: t(`wishlist.reasons.${value}`) }))}
          value={values.reason}
          onChange={(reason) => updateValues({ reason })}
        />
        <TextField
          multiline
          isTall
          label={t('wishlist.note')}
          value={values.note ?? ''}
          error={errors.note}
          onChangeText={(note) => updateValues({ note: note || null })}
        />
      </Section>
    </EditorScreen>
  );
}
