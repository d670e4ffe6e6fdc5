import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackupStatus } from '@/components/account/BackupStatus';
import { AccountMenu } from '@/components/settings/AccountMenu';
import { DataMenu } from '@/components/settings/DataMenu';
import { LanguageMenu } from '@/components/settings/LanguageMenu';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { layout } from '@/constants/layout';

export default function SettingsRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <View style={layout.column}>
          <AccountMenu />
          <BackupStatus />
        </View>
        <LanguageMenu />
        <MenuGroup title={t('settings.about')}>
          <MenuRow
            icon="ribbon-outline"
            label={t('credits.title')}
            onPress={() => router.push('/settings/credits')}
          />
        </MenuGroup>
        <DataMenu />
      </ScrollBody>
    </Screen>
  );
}
