import { StyleSheet } from 'react-native';
import { sizes, spacing } from './theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  topRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  wrappingRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: spacing.sm },
  stretch: { alignItems: 'stretch' },
  tightColumn: { gap: spacing.xs },
  column: { gap: spacing.md },
  center: { alignItems: 'center', justifyContent: 'center' },
  contentWidth: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
});
