import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SakeSummary } from '@/components/sake/SakeSummary';
import { PressableCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/hooks/useFormatters';
import { usePrefectureSake } from '@/hooks/useStatistics';

export function PrefectureSheet({
  prefectureCode,
  onClose,
}: {
  prefectureCode: number;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { formatPrefecture } = useFormatters();
  const query = usePrefectureSake(prefectureCode);

  function openSake(sakeId: string): void {
    onClose();
    router.push(`/sake/${sakeId}`);
  }

  // Waiting for the list lets the sheet slide in at its final height.
  if (query.isPending) return null;
  return (
    <Sheet title={formatPrefecture(prefectureCode)} onClose={onClose}>
      {query.data?.map(({ sake, photoId }) => (
        <PressableCard key={sake.id} onPress={() => openSake(sake.id)}>
          <SakeSummary sake={sake} photoId={photoId} />
        </PressableCard>
      )) ?? <QueryFallback query={query} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon="map-outline"
          title={t('profile.prefectureEmptyTitle')}
          message={t('profile.mapHint')}
        />
      )}
    </Sheet>
  );
}
