import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SakeReviews } from '@/components/community/SakeReviews';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useSession } from '@/context/services';
import { useAction } from '@/hooks/useAction';
import type { EntryKind, SakeWithPhoto } from '@/services/store/entries';
import { importSake } from '@/services/store/write-sake';
import { LogActions } from './LogActions';
import { SakeFacts, SakeHeading } from './SakeOverview';
import { SakeBottles, SakeTastings } from './SakeRecords';

export function SakeDetail({ sake, photoId, isEditable }: SakeWithPhoto & { isEditable: boolean }) {
  const { t } = useTranslation();
  const { journal } = useSession();
  const [openEditor] = useAction(async (kind: EntryKind) =>
    router.push(`/${kind}/edit?sakeId=${await importSake(journal, sake)}`),
  );
  const editAction = {
    icon: 'pencil',
    label: t('sake.editTitle'),
    onPress: () => router.push(`/sake/${sake.id}/edit`),
  } as const;

  return (
    <Screen title={t('sake.title')} action={isEditable ? editAction : undefined}>
      <ScrollBody>
        <SakeHeading sake={sake} photoId={photoId} />
        <LogActions onSelect={openEditor} />
        <SakeFacts sake={sake} />
        <Button
          variant="secondary"
          icon="storefront-outline"
          label={t('shops.whereToBuy')}
          onPress={() => router.push(`/sake/${sake.id}/shops`)}
        />
        <SakeBottles sakeId={sake.id} />
        <SakeTastings sakeId={sake.id} />
        <SakeReviews sakeId={sake.id} />
      </ScrollBody>
    </Screen>
  );
}
