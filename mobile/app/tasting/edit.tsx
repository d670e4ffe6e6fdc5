import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TastingEditor } from '@/components/tasting/TastingEditor';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useInitialData } from '@/hooks/useQueries';
import { type EditorParams, loadTastingEditor } from '@/services/store/editor-data';

export default function TastingEditorRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<EditorParams>();
  const query = useInitialData((journal) => loadTastingEditor(journal, params));
  return (
    <QueryScreen title={t('tasting.title')} query={query}>
      {(data) => <TastingEditor data={data} />}
    </QueryScreen>
  );
}
