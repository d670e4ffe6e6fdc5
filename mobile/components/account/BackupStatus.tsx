import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { layout } from '@/constants/layout';
import { useSession } from '@/context/services';
import { useBackupStatus } from '@/hooks/useAccount';

export function BackupStatus() {
  const { t } = useTranslation();
  const { status } = useSession();
  const backup = useBackupStatus();

  if (status === 'guest') return <Notice icon="phone-portrait-outline">{t('backup.guest')}</Notice>;
  if (status === 'expired') {
    return (
      <View style={layout.column}>
        <Notice icon="alert-circle-outline" color="caution">
          {t('backup.expired')}
        </Notice>
        <Button
          variant="secondary"
          label={t('account.signIn')}
          onPress={() => router.push('/sign-in')}
        />
      </View>
    );
  }
  if (backup?.pendingCount)
    return (
      <Notice icon="cloud-upload-outline" color="caution">
        {t('backup.waiting', { total: backup.pendingCount })}
      </Notice>
    );
  if (backup?.rejectedCount)
    return (
      <Notice icon="alert-circle-outline" color="danger">
        {t('backup.rejected', { total: backup.rejectedCount })}
      </Notice>
    );
  if (!backup || backup.isSyncing)
    return <Notice icon="sync-outline">{t('backup.syncing')}</Notice>;
  return <Notice icon="cloud-done-outline">{t('backup.complete')}</Notice>;
}
