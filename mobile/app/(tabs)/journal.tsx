import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CellarList } from '@/components/cellar/CellarList';
import { useAddSakeSheet } from '@/components/sake/AddSakeSheet';
import { HistoryList } from '@/components/tasting/HistoryList';
import { AddButton } from '@/components/ui/AddButton';
import { Screen } from '@/components/ui/Screen';
import { SectionSwitcher } from '@/components/ui/SectionSwitcher';
import { WishList } from '@/components/wishlist/WishList';
import { JOURNAL_SECTIONS, type JournalSection } from '@/services/navigation';

export default function JournalRoute() {
  const { t } = useTranslation();
  const openAddSakeSheet = useAddSakeSheet();
  const { section = 'history', resetKey } = useLocalSearchParams<{
    section?: JournalSection;
    resetKey?: string;
  }>();
  return (
    <Screen isRoot title={t('tabs.journal')}>
      <SectionSwitcher
        label={t('tabs.journal')}
        options={JOURNAL_SECTIONS.map((value) => ({ value, label: t(`journal.${value}`) }))}
        value={section}
        onChange={(value) => router.setParams({ section: value })}
      />
      {section === 'history' && <HistoryList key={resetKey} />}
      {section === 'cellar' && <CellarList key={resetKey} />}
      {section === 'wishlist' && <WishList key={resetKey} />}
      <AddButton label={t('add.addButton')} onPress={openAddSakeSheet} />
    </Screen>
  );
}
