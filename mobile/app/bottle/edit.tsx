import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BottleEditor } from '@/components/cellar/BottleEditor';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useInitialData } from '@/hooks/useQueries';
import { type EditorParams, loadBottleEditor } from '@/services/store/editor-data';

export default function BottleEditorRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<EditorParams>();
  const query = useInitialData((journal) => loadBottleEditor(journal, params));
  return (
    <QueryScreen title={t('cellar.bottle')} query={query}>
      {(data) => <BottleEditor data={data} params={params} />}
    </QueryScreen>
  );
}
