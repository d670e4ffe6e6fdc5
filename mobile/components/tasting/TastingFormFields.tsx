import { countCodePoints, MAX_NOTES_LENGTH, type TastingFormValues } from '@kikicho/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EarnHint } from '@/components/quota/EarnHint';
import { AppText } from '@/components/ui/AppText';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { StarInput } from '@/components/ui/Stars';
import { SwitchField } from '@/components/ui/SwitchField';
import { TagField } from '@/components/ui/TagField';
import { TextField } from '@/components/ui/TextField';
import { layout } from '@/constants/layout';
import { useSession } from '@/context/services';
import type { FormFields } from '@/hooks/useForm';
import type { TastingEditorData } from '@/services/store/editor-data';
import { FlavorBars } from './FlavorBars';
import { LocationSwitch } from './LocationSwitch';

const COMMON_PAIRINGS = ['sashimi', 'yakitori', 'tempura', 'cheese'] as const;
const NOTES_COUNTER_THRESHOLD = 0.8 * MAX_NOTES_LENGTH;

interface TastingFormFieldsProps extends Pick<TastingEditorData, 'recentTags' | 'isRewarded'> {
  form: FormFields<TastingFormValues>;
}

export function TastingFormFields({ form, recentTags, isRewarded }: TastingFormFieldsProps) {
  const { t } = useTranslation();
  const isGuest = useSession().status === 'guest';
  const { values, errors, updateValues } = form;
  const notesLength = countCodePoints(values.notes);
  const pairingSuggestions = [
    ...new Set([
      ...recentTags.pairings,
      ...COMMON_PAIRINGS.map((pairing) => t(`pairings.${pairing}`)),
    ]),
  ];

  return (
    <>
      <Section isPanel title={t('tasting.impression')}>
        <Field label={t('tasting.rating')} error={errors.rating}>
          <View style={layout.wrappingRow}>
            <StarInput rating={values.rating} onChange={(rating) => updateValues({ rating })} />
            <AppText aria-hidden variant="heading" color="accent" align="right" style={layout.grow}>
              {values.rating ? values.rating.toFixed(1) : ''}
            </AppText>
          </View>
        </Field>
        <FlavorBars flavor={values} onChange={updateValues} />
      </Section>
      <Section isPanel title={t('tasting.inYourWords')}>
        <TextField
          multiline
          isTall
          label={t('tasting.notes')}
          placeholder={t('tasting.notesPlaceholder')}
          hint={
            notesLength > NOTES_COUNTER_THRESHOLD ? `${notesLength}/${MAX_NOTES_LENGTH}` : undefined
          }
          value={values.notes}
          error={errors.notes}
          onChangeText={(notes) => updateValues({ notes })}
        />
        <View style={layout.tightColumn}>
          <SwitchField
            label={t('tasting.share')}
            value={values.shared}
            isDisabled={isGuest}
            onChange={(shared) => updateValues({ shared })}
          />
          {!isGuest && !isRewarded && <EarnHint>{t('tasting.shareEarns')}</EarnHint>}
          <Notice icon="lock-closed-outline">
            {t(isGuest ? 'tasting.shareNeedsSignIn' : 'tasting.sharePrivacy')}
          </Notice>
        </View>
      </Section>
      <Section isPanel title={t('tasting.occasion')}>
        <DateField
          label={t('tasting.date')}
          value={values.date}
          error={errors.date}
          onChange={(date) => updateValues({ date })}
        />
        <TagField
          label={t('tasting.pairings')}
          placeholder={t('tasting.pairingsPlaceholder')}
          suggestions={pairingSuggestions}
          value={values.pairings}
          error={errors.pairings}
          onChange={(pairings) => updateValues({ pairings })}
        />
        <TagField
          label={t('tasting.companions')}
          placeholder={t('tasting.companionsPlaceholder')}
          suggestions={recentTags.companions}
          value={values.companions}
          error={errors.companions}
          onChange={(companions) => updateValues({ companions })}
        />
        <TextField
          label={t('tasting.place')}
          value={values.place}
          error={errors.place}
          onChangeText={(place) => updateValues({ place })}
        />
        <LocationSwitch hasLocation={values.lat !== null} onChange={updateValues} />
      </Section>
    </>
  );
}
