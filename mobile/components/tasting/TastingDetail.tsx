import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SakeSummary } from '@/components/sake/SakeSummary';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PressableCard } from '@/components/ui/Card';
import { FactGrid } from '@/components/ui/FactGrid';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { useRecordDelete } from '@/hooks/useEntries';
import { useFormatters } from '@/hooks/useFormatters';
import { goBack } from '@/services/navigation';
import type { Entry } from '@/services/store/entries';
import { FlavorBars } from './FlavorBars';
import { RatingLine } from './RatingLine';

export function TastingDetail({ entry }: { entry: Entry<'tasting'> }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const deleteRecord = useRecordDelete();
  const { record: tasting, sake, photoId } = entry;
  const { lat, lng } = tasting;

  function deleteTasting(): void {
    goBack();
    deleteRecord(tasting);
  }

  return (
    <Screen
      title={t('tasting.title')}
      action={{
        icon: 'pencil',
        label: t('common.edit'),
        onPress: () => router.push(`/tasting/edit?tastingId=${tasting.id}`),
      }}
    >
      <ScrollBody>
        <PressableCard onPress={() => router.push(`/sake/${sake.id}`)}>
          <SakeSummary sake={sake} photoId={photoId} />
        </PressableCard>
        <Section isPanel title={t('tasting.impression')}>
          <RatingLine rating={tasting.rating} />
          {tasting.notes !== '' && <AppText>{tasting.notes}</AppText>}
          {tasting.shared && (
            <Notice icon="chatbubble-ellipses-outline">{t('tasting.shared')}</Notice>
          )}
          <FlavorBars flavor={tasting} />
        </Section>
        <Section isPanel title={t('tasting.occasion')}>
          <FactGrid
            facts={[
              { label: t('tasting.date'), value: formatDate(tasting.date) },
              { label: t('tasting.place'), value: tasting.place },
              { label: t('tasting.pairings'), value: tasting.pairings.join(', ') },
              { label: t('tasting.companions'), value: tasting.companions.join(', ') },
              {
                label: t('tasting.location'),
                value: lat !== null && lng !== null ? `${lat.toFixed(4)}, ${lng.toFixed(4)}` : null,
              },
            ]}
          />
        </Section>
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={deleteTasting}
        />
      </ScrollBody>
    </Screen>
  );
}
