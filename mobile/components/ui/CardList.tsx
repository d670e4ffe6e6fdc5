import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { sizes, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

/** The list's height estimates include a separator but not a `gap`, which would make it jump. */
function CardSeparator() {
  return <View style={styles.spaceBelow} />;
}

/** A virtualized list that ends clear of the tab bar and the add button. */
export function CardList<Item>(listProps: FlatListProps<Item>) {
  const paddingBottom = useBottomInset() + sizes.addButton + spacing.section;
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={8}
      windowSize={7}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponentStyle={styles.spaceBelow}
      onEndReachedThreshold={2}
      contentContainerStyle={[layout.contentWidth, styles.content, { paddingBottom }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.list },
  spaceBelow: { paddingBottom: spacing.md },
});
