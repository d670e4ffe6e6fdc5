import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { useOverlays } from '@/context/OverlayProvider';
import { useServices } from '@/context/services';
import { useBackupStatus, useDeviceSetting } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';

export function AccountMenu() {
  const { t } = useTranslation();
  const { showDialog } = useOverlays();
  const user = useDeviceSetting('user');
  const backup = useBackupStatus();
  const [signOut] = useAction(useServices().account.signOut);

  function confirmSignOut(): void {
    const total = backup ? backup.pendingCount + backup.rejectedCount : 0;
    showDialog({
      title: t('settings.signOutTitle'),
      message: total > 0 ? t('settings.signOutUnsynced', { total }) : t('settings.signOutMessage'),
      cancelLabel: t('common.cancel'),
      destructiveAction: { label: t('settings.signOut'), onPress: signOut },
    });
  }

  if (!user) {
    return (
      <MenuGroup title={t('account.title')}>
        <MenuRow
          icon="log-in-outline"
          label={t('account.signIn')}
          detail={t('account.signInBenefit')}
          onPress={() => router.push('/sign-in')}
        />
      </MenuGroup>
    );
  }
  return (
    <MenuGroup title={t('account.title')}>
      <MenuRow
        icon="person-outline"
        label={user.displayName || t('account.nameHeading')}
        detail={user.email}
        onPress={() => router.push('/settings/display-name')}
      />
      <MenuRow icon="log-out-outline" label={t('settings.signOut')} onPress={confirmSignOut} />
    </MenuGroup>
  );
}
