import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { colors, radii, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { FullScreenModal } from './FullScreenModal';

interface DialogAction {
  label: string;
  onPress: () => void;
}

export interface DialogContent {
  title: string;
  message: string;
  primaryAction?: DialogAction;
  cancelLabel: string;
  destructiveAction: DialogAction;
}

export function Dialog({
  title,
  message,
  primaryAction,
  cancelLabel,
  destructiveAction,
  onClose,
}: DialogContent & { onClose: () => void }) {
  function runAction(action: DialogAction): void {
    onClose();
    action.onPress();
  }

  return (
    <FullScreenModal label={title} onClose={onClose}>
      <ScrollView style={styles.scrim} contentContainerStyle={[layout.center, styles.container]}>
        <View style={styles.dialog}>
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          <AppText variant="secondary" color="muted" align="center" style={styles.message}>
            {message}
          </AppText>
          {primaryAction && (
            <Button label={primaryAction.label} onPress={() => runAction(primaryAction)} />
          )}
          <Button variant="secondary" label={cancelLabel} onPress={onClose} />
          <Button
            variant="destructive"
            label={destructiveAction.label}
            onPress={() => runAction(destructiveAction)}
          />
        </View>
      </ScrollView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  container: { flexGrow: 1, padding: spacing.detail },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: spacing.sm,
    padding: spacing.detail,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  message: { marginBottom: spacing.sm },
});
