import { GRADES, type LabelField, type SakeFormValues } from '@kikicho/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/ui/DateField';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { SwitchField } from '@/components/ui/SwitchField';
import { TextField } from '@/components/ui/TextField';
import type { FormFields } from '@/hooks/useForm';
import { useFormatters } from '@/hooks/useFormatters';

interface SakeFieldsProps {
  form: FormFields<SakeFormValues>;
  lowConfidenceFields?: LabelField[];
  /** The date belongs to a bottle, so it is asked for only when logging. */
  hasBottlingDate?: boolean;
  nameSuggestions?: ReactNode;
}

export function SakeFields({
  form,
  lowConfidenceFields = [],
  hasBottlingDate = false,
  nameSuggestions,
}: SakeFieldsProps) {
  const { t } = useTranslation();
  const { formatText, formatOriginalName, formatGrade, prefectureOptions } = useFormatters();
  const { values, errors, updateValues } = form;
  const getFieldProps = (field: LabelField) => ({
    label: t(`sake.${field}`),
    error: errors[field],
    needsReview: lowConfidenceFields.includes(field),
  });

  return (
    <>
      <Section isPanel title={t('sake.title')}>
        <TextField
          {...getFieldProps('name')}
          multiline
          submitBehavior="blurAndSubmit"
          autoCorrect={false}
          placeholder={t('sake.namePlaceholder')}
          hint={values.typedName === null ? formatOriginalName(values.prefilledName) : undefined}
          value={values.typedName ?? formatText(values.prefilledName)}
          onChangeText={(typedName) => updateValues({ typedName })}
        />
        {nameSuggestions}
        <TextField
          {...getFieldProps('brewery')}
          autoCorrect={false}
          value={values.brewery}
          onChangeText={(brewery) => updateValues({ brewery })}
        />
        <SelectField
          {...getFieldProps('prefectureCode')}
          options={[{ value: null, label: t('common.notSet') }, ...prefectureOptions]}
          value={values.prefectureCode}
          onChange={(prefectureCode) => updateValues({ prefectureCode })}
        />
        {values.barcodes.map((barcode) => (
          <Notice key={barcode} icon="barcode-outline">
            {t('barcode.attached', { barcode })}
          </Notice>
        ))}
      </Section>
      <Section isPanel title={t('sake.details')}>
        <SelectField
          {...getFieldProps('grade')}
          options={GRADES.map((grade) => ({ value: grade, label: formatGrade(grade) }))}
          value={values.grade}
          onChange={(grade) => updateValues({ grade })}
        />
        <TextField
          {...getFieldProps('polishingRatio')}
          label={`${t('sake.polishingRatio')} (%)`}
          inputMode="numeric"
          value={values.polishingRatio}
          onChangeText={(polishingRatio) => updateValues({ polishingRatio })}
        />
        <TextField
          {...getFieldProps('abv')}
          label={`${t('sake.abv')} (%)`}
          inputMode="decimal"
          value={values.abv}
          onChangeText={(abv) => updateValues({ abv })}
        />
        {hasBottlingDate && (
          <DateField
            {...getFieldProps('bottlingDate')}
            value={values.bottlingDate}
            onChange={(bottlingDate) => updateValues({ bottlingDate })}
            onClear={() => updateValues({ bottlingDate: null })}
          />
        )}
        <SwitchField
          label={t('sake.unpasteurized')}
          value={values.unpasteurized}
          onChange={(unpasteurized) => updateValues({ unpasteurized })}
        />
      </Section>
    </>
  );
}
