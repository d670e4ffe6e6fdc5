import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layout } from '@/constants/layout';
import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

export function ScrollBody({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomInset() + spacing.section;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.contentWidth, styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.list, gap: spacing.section },
});
