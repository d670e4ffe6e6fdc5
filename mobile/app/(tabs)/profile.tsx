import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PrefectureProgress } from '@/components/profile/PrefectureProgress';
import { TasteProfileView } from '@/components/profile/TasteProfileView';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionSwitcher } from '@/components/ui/SectionSwitcher';

const SECTIONS = ['taste', 'map'] as const;

export default function ProfileRoute() {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('taste');
  return (
    <Screen
      isRoot
      title={t('tabs.profile')}
      action={{
        icon: 'settings-outline',
        label: t('settings.title'),
        onPress: () => router.push('/settings'),
      }}
    >
      <SectionSwitcher
        label={t('tabs.profile')}
        options={SECTIONS.map((value) => ({ value, label: t(`profile.sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      <ScrollBody key={section}>
        {section === 'taste' ? <TasteProfileView /> : <PrefectureProgress />}
      </ScrollBody>
    </Screen>
  );
}
