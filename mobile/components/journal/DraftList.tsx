import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { SwipeCard } from '@/components/ui/SwipeCard';
import { useDraftDelete, useDrafts } from '@/hooks/useEntries';
import { getDraftRoute } from '@/services/navigation';
import { DraftSummary } from './DraftSummary';

export function DraftList() {
  const { t } = useTranslation();
  const drafts = useDrafts();
  const deleteDraft = useDraftDelete();
  if (drafts.length === 0) return null;
  return (
    <Section isPanel title={t('drafts.title')}>
      {drafts.map((draft) => (
        <SwipeCard
          key={draft.id}
          title={t('drafts.title')}
          actions={[]}
          onDelete={() => deleteDraft(draft)}
          onPress={() => router.push(getDraftRoute(draft))}
        >
          <DraftSummary draft={draft} />
        </SwipeCard>
      ))}
    </Section>
  );
}
