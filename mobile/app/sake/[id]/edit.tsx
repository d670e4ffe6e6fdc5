import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SakeEditor } from '@/components/sake/SakeEditor';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useInitialData } from '@/hooks/useQueries';
import { loadOwnSake } from '@/services/store/editor-data';

export default function SakeEditorRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInitialData((journal) => loadOwnSake(journal, id));
  return (
    <QueryScreen title={t('sake.editTitle')} query={query}>
      {(sake) => <SakeEditor sake={sake} />}
    </QueryScreen>
  );
}
