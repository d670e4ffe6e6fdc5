import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/constants/layout';
import { colors, floatingShadow, radii, sizes, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SnackbarContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

// Above the tab bar and the add button, or a form's footer.
const BOTTOM_OFFSET = sizes.tabBar + sizes.addButton + 2 * spacing.list;

export function Snackbar({ message, action, onClose }: SnackbarContent & { onClose: () => void }) {
  const { bottom } = useSafeAreaInsets();

  function runAction(): void {
    onClose();
    action?.onPress();
  }

  return (
    <View style={[styles.container, { bottom: bottom + BOTTOM_OFFSET }]}>
      <View role="status" style={[layout.row, layout.contentWidth, styles.snackbar]}>
        <AppText variant="secondary" color="onAccent" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={runAction} style={[layout.center, styles.action]}>
            <AppText variant="button" color="onAccent">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.list,
    right: spacing.list,
    pointerEvents: 'box-none',
  },
  snackbar: {
    ...floatingShadow,
    pointerEvents: 'box-none',
    paddingHorizontal: spacing.list,
    borderRadius: radii.button,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: spacing.card, pointerEvents: 'none' },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
});
