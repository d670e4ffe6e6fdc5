import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { useOverlays } from '@/context/OverlayProvider';
import { useServices, useSession } from '@/context/services';
import { useAction } from '@/hooks/useAction';
import { countDeviceOnlyItems } from '@/services/sync/pending-records';

export function DataMenu() {
  const { t } = useTranslation();
  const { account, database } = useServices();
  const hasAccount = useSession().status !== 'guest';
  const { showDialog, showSnackbar } = useOverlays();

  const [deleteLocalData] = useAction(async () => {
    await account.deleteLocalData();
    showSnackbar({ message: t('settings.localDataDeleted') });
  });
  const [deleteAccount] = useAction(async () => {
    await account.deleteAccount();
    showSnackbar({ message: t('settings.accountDeleted') });
  });

  const [confirmLocalDeletion] = useAction(async () => {
    const total = await countDeviceOnlyItems(database);
    const paragraphs = [
      t('settings.deleteLocalMessage'),
      total > 0 && t('settings.deleteLocalUnsynced', { total }),
      hasAccount && t('settings.deleteLocalRestore'),
    ];
    showDialog({
      title: t('settings.deleteLocalTitle'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      cancelLabel: t('common.cancel'),
      destructiveAction: { label: t('common.delete'), onPress: deleteLocalData },
    });
  });

  function confirmAccountDeletion(): void {
    showDialog({
      title: t('settings.deleteAccountTitle'),
      message: t('settings.deleteAccountMessage'),
      cancelLabel: t('common.cancel'),
      destructiveAction: { label: t('common.delete'), onPress: deleteAccount },
    });
  }

  return (
    <MenuGroup title={t('settings.data')}>
      <MenuRow
        isDestructive
        icon="phone-portrait-outline"
        label={t('settings.deleteLocal')}
        onPress={confirmLocalDeletion}
      />
      {hasAccount && (
        <MenuRow
          isDestructive
          icon="trash-outline"
          label={t('settings.deleteAccount')}
          onPress={confirmAccountDeletion}
        />
      )}
    </MenuGroup>
  );
}
