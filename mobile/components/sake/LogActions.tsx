import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/constants/layout';
import type { EntryKind } from '@/services/store/entries';

/** The three ways to save a sake. */
export function LogActions({ onSelect }: { onSelect: (kind: EntryKind) => void }) {
  const { t } = useTranslation();
  return (
    <View style={layout.wrappingRow}>
      <Button
        icon="star"
        label={t('sake.logTasting')}
        onPress={() => onSelect('tasting')}
        style={layout.contentWidth}
      />
      <Button
        variant="secondary"
        label={t('sake.addToCellar')}
        onPress={() => onSelect('bottle')}
        style={layout.grow}
      />
      <Button
        variant="secondary"
        label={t('sake.addToWishlist')}
        onPress={() => onSelect('wish')}
        style={layout.grow}
      />
    </View>
  );
}
