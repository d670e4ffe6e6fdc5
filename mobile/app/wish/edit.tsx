import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { WishEditor } from '@/components/wishlist/WishEditor';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useInitialData } from '@/hooks/useQueries';
import { type EditorParams, loadWishEditor } from '@/services/store/editor-data';

export default function WishEditorRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<EditorParams>();
  const query = useInitialData((journal) => loadWishEditor(journal, params));
  return (
    <QueryScreen title={t('journal.wishlist')} query={query}>
      {(data) => <WishEditor data={data} draftId={params.draftId} />}
    </QueryScreen>
  );
}
