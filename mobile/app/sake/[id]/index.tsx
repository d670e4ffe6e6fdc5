import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SakeDetail } from '@/components/sake/SakeDetail';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useReviewedSake } from '@/hooks/useDiscovery';
import { useSake } from '@/hooks/useSake';

export default function SakeRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const localQuery = useSake(id);
  const isLocal = localQuery.data !== null;
  const reviewedQuery = useReviewedSake(id, { enabled: !isLocal });
  return (
    <QueryScreen title={t('sake.title')} query={isLocal ? localQuery : reviewedQuery}>
      {({ sake, photoId }) => (
        <SakeDetail sake={sake} photoId={photoId} isEditable={isLocal && sake.source === 'user'} />
      )}
    </QueryScreen>
  );
}
