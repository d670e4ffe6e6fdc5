import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { SwipeCard } from '@/components/ui/SwipeCard';
import { colors, spacing } from '@/constants/theme';
import { useDraftDelete, useDrafts } from '@/hooks/useEntries';
import { getDraftRoute } from '@/services/navigation';
import { DraftSummary } from './DraftSummary';

export function DraftList() {
  const { t } = useTranslation();
  const drafts = useDrafts();
  const deleteDraft = useDraftDelete();
  if (drafts.length === 0) return null;
  return (
    <Section title={t('drafts.title')}>
      {drafts.map((draft) => (
        <SwipeCard
          key={draft.id}
          title={t('drafts.title')}
          actions={[]}
          onDelete={() => deleteDraft(draft)}
          onPress={() => router.push(getDraftRoute(draft))}
        >
          <DraftSummary hasTapHint draft={draft} />
        </SwipeCard>
      ))}
      <View style={styles.divider} />
    </Section>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginVertical: spacing.sm, backgroundColor: colors.border },
});
