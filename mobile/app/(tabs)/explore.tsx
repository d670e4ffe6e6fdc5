import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarDirectory } from '@/components/places/BarDirectory';
import { ShopFinder } from '@/components/places/ShopFinder';
import { Screen } from '@/components/ui/Screen';
import { SectionSwitcher } from '@/components/ui/SectionSwitcher';

const SECTIONS = ['shops', 'bars'] as const;

export default function ExploreRoute() {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('shops');
  return (
    <Screen isRoot title={t('tabs.explore')}>
      <SectionSwitcher
        label={t('tabs.explore')}
        options={SECTIONS.map((value) => ({ value, label: t(`${value}.title`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'shops' ? <ShopFinder /> : <BarDirectory />}
    </Screen>
  );
}
