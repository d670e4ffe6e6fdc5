import { FlatList, type FlatListProps, StyleSheet } from 'react-native';
import { layout } from '@/constants/layout';
import { sizes, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

/** A virtualized list that ends clear of the tab bar and the add button. */
export function CardList<Item>(listProps: FlatListProps<Item>) {
  const paddingBottom = useBottomInset() + sizes.addButton + spacing.section;
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={8}
      windowSize={7}
      onEndReachedThreshold={2}
      contentContainerStyle={[layout.contentWidth, styles.content, { paddingBottom }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.list, gap: spacing.md },
});
