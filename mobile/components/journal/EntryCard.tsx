import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SakeSummary } from '@/components/sake/SakeSummary';
import { AppText } from '@/components/ui/AppText';
import { type CardAction, MENU_BUTTON_CLEARANCE, SwipeCard } from '@/components/ui/SwipeCard';
import { useRecordDelete } from '@/hooks/useEntries';
import { useFormatters } from '@/hooks/useFormatters';
import type { Entry, EntryKind } from '@/services/store/entries';

interface EntryCardProps {
  entry: Entry<EntryKind>;
  caption: string | null;
  actions: CardAction[];
  onPress: () => void;
  children: ReactNode;
}

export function EntryCard({ entry, caption, actions, onPress, children }: EntryCardProps) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const deleteRecord = useRecordDelete();
  const { record, sake, photoId, isRejected } = entry;
  return (
    <SwipeCard
      title={formatText(sake.name)}
      actions={actions}
      onDelete={() => deleteRecord(record)}
      onPress={onPress}
    >
      <SakeSummary sake={sake} photoId={photoId}>
        {children}
        <View style={MENU_BUTTON_CLEARANCE}>
          {caption ? (
            <AppText variant="caption" color="muted">
              {caption}
            </AppText>
          ) : null}
          {isRejected && (
            <AppText variant="caption" color="danger">
              {t('backup.entryRejected')}
            </AppText>
          )}
        </View>
      </SakeSummary>
    </SwipeCard>
  );
}
