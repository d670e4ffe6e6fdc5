import {
  BOTTLE_STATUSES,
  type BottleFields,
  buildBottleForm,
  parseBottleForm,
} from '@kikicho/domain';
import { useTranslation } from 'react-i18next';
import { EarnHint } from '@/components/quota/EarnHint';
import { SakeSummary } from '@/components/sake/SakeSummary';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { useSession } from '@/context/services';
import { useForm } from '@/hooks/useForm';
import { useSaveConfirmation } from '@/hooks/useQuota';
import { getLocalDate } from '@/services/local-date';
import { goBack, showJournal } from '@/services/navigation';
import type { EditorData, EditorParams } from '@/services/store/editor-data';
import { saveEntry } from '@/services/store/logging';
import { pickChangedFields } from '@/services/store/write-record';

export function BottleEditor({
  data,
  params,
}: {
  data: EditorData<BottleFields>;
  params: EditorParams;
}) {
  const { t } = useTranslation();
  const { journal } = useSession();
  const confirmSave = useSaveConfirmation();
  const { id, subject, original, isRewarded } = data;
  const form = useForm(
    buildBottleForm(original ?? { bottlingDate: params.bottlingDate }),
    (values) => parseBottleForm(values, getLocalDate()),
  );
  const { values, errors, updateValues } = form;

  async function saveFields(fields: BottleFields): Promise<void> {
    const changes = { ...pickChangedFields(original, fields), id, sakeId: subject.sake.id };
    confirmSave(
      t('cellar.saved'),
      await saveEntry(journal, { ...changes, kind: 'bottle' }, params),
    );
  }

  return (
    <EditorScreen
      title={t(original ? 'cellar.editTitle' : 'sake.addToCellar')}
      form={form}
      onSave={saveFields}
      onExit={original ? goBack : () => showJournal('cellar')}
    >
      <SakeSummary sake={subject.sake} photoId={subject.photoId} />
      <Section isPanel title={t('cellar.bottle')}>
        <SegmentedControl
          label={t('cellar.status')}
          options={BOTTLE_STATUSES.map((value) => ({
            value,
            label: t(`cellar.statuses.${value}`),
          }))}
          value={values.status}
          onChange={(status) => updateValues({ status })}
        />
        <DateField
          label={t('sake.bottlingDate')}
          value={values.bottlingDate}
          error={errors.bottlingDate}
          onChange={(bottlingDate) => updateValues({ bottlingDate })}
          onClear={() => updateValues({ bottlingDate: null })}
        />
      </Section>
      <Section isPanel title={t('cellar.purchase')}>
        {!isRewarded && <EarnHint>{t('cellar.purchaseEarns')}</EarnHint>}
        <DateField
          label={t('cellar.purchasedAt')}
          value={values.purchasedAt}
          error={errors.purchasedAt}
          onChange={(purchasedAt) => updateValues({ purchasedAt })}
          onClear={() => updateValues({ purchasedAt: null })}
        />
        {values.purchasedAt === null && (
          <Button
            variant="secondary"
            label={t('cellar.boughtToday')}
            onPress={() => updateValues({ purchasedAt: getLocalDate() })}
          />
        )}
        <TextField
          label={`${t('cellar.price')} (¥)`}
          inputMode="numeric"
          value={values.purchasePrice}
          error={errors.purchasePrice}
          onChangeText={(purchasePrice) => updateValues({ purchasePrice })}
        />
      </Section>
    </EditorScreen>
  );
}
