import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NewSakeForm } from '@/components/sake/NewSakeForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useInitialData } from '@/hooks/useQueries';
import { type EditorParams, loadDraft } from '@/services/store/editor-data';

export default function NewSakeRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<EditorParams>();
  const query = useInitialData((journal) => loadDraft(journal, params));
  return (
    <QueryScreen title={t('sake.newTitle')} query={query}>
      {(draft) => <NewSakeForm draft={draft} />}
    </QueryScreen>
  );
}
