import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FrontLabelScan } from '@/components/scan/FrontLabelScan';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useInitialData } from '@/hooks/useQueries';
import { type EditorParams, loadDraft } from '@/services/store/editor-data';

export default function ScanRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<EditorParams>();
  const query = useInitialData((journal) => loadDraft(journal, params));
  return (
    <QueryScreen title={t('scan.title')} query={query}>
      {(draft) => <FrontLabelScan draft={draft} />}
    </QueryScreen>
  );
}
