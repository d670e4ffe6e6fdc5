import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { FactGrid } from '@/components/ui/FactGrid';
import { Notice } from '@/components/ui/Notice';
import { layout } from '@/constants/layout';
import { radii } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useBreweryRomaji } from '@/hooks/useSake';
import { joinDetails } from '@/i18n/formatters';
import type { SakeWithPhoto } from '@/services/store/entries';
import { SakePhoto } from './SakePhoto';

const formatPercent = (value: number | null) => (value === null ? null : `${value}%`);

export function SakeHeading({ sake, photoId }: SakeWithPhoto) {
  const { t } = useTranslation();
  const { formatText, formatOriginalName } = useFormatters();
  const subtitle = formatOriginalName(sake.name) ?? sake.kana;
  return (
    <View style={layout.column}>
      {(photoId ?? sake.photoUrl) !== null && (
        <SakePhoto
          isUncropped={photoId !== null}
          sake={sake}
          photoId={photoId}
          style={styles.photo}
        />
      )}
      <View style={layout.tightColumn}>
        <AppText role="heading" variant="title" color="accent">
          {formatText(sake.name)}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="muted">
            {subtitle}
          </AppText>
        ) : null}
        {sake.unpasteurized && <Badge label={t('sake.unpasteurized')} />}
      </View>
    </View>
  );
}

export function SakeFacts({ sake }: Pick<SakeWithPhoto, 'sake'>) {
  const { t } = useTranslation();
  const { locale, formatText, formatGrade, formatPrefecture } = useFormatters();
  const breweryRomaji = useBreweryRomaji(sake);
  const description = formatText(sake.description);
  return (
    <View style={layout.column}>
      {description !== '' && <AppText>{description}</AppText>}
      <FactGrid
        facts={[
          {
            label: t('sake.brewery'),
            value: joinDetails([sake.brewery, locale !== 'ja' && breweryRomaji]),
          },
          {
            label: t('sake.prefectureCode'),
            value: sake.prefectureCode ? formatPrefecture(sake.prefectureCode) : null,
          },
          { label: t('sake.polishingRatio'), value: formatPercent(sake.polishingRatio) },
          { label: t('sake.abv'), value: formatPercent(sake.abv) },
          { label: t('sake.grade'), value: formatGrade(sake.grade) },
        ]}
      />
      <Notice icon="information-circle-outline">{t(`gradeExplanations.${sake.grade}`)}</Notice>
    </View>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 9 / 8, borderRadius: radii.panel } });
