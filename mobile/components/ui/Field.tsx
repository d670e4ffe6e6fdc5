import type { FieldErrorCode } from '@kikicho/domain';
import { createContext, type ReactNode, use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Notice } from './Notice';

export interface FieldProps {
  label: string;
  error?: FieldErrorCode;
  /** Marks a value that the label reader was unsure of. */
  needsReview?: boolean;
  hint?: string;
}

/** Receives each invalid field's view, so that the form can scroll to the first one. */
export const InvalidFieldContext = createContext<((view: View) => () => void) | null>(null);

export function getInputStyle({ error, needsReview }: Omit<FieldProps, 'label'>) {
  return [styles.input, needsReview && styles.needsReview, error && styles.invalid];
}

export function Field({
  label,
  error,
  needsReview,
  hint,
  children,
}: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const registerInvalidField = use(InvalidFieldContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (error && viewRef.current) return registerInvalidField?.(viewRef.current);
  }, [error, registerInvalidField]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {hint ? (
        <AppText variant="secondary" color="muted">
          {hint}
        </AppText>
      ) : null}
      {error && (
        <Notice icon="alert-circle" color="danger">
          {t(`fieldErrors.${error}`)}
        </Notice>
      )}
      {needsReview && !error && (
        <Notice icon="eye-outline" color="caution">
          {t('scan.checkField')}
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.md,
    backgroundColor: colors.input,
  },
  needsReview: { borderWidth: 2, borderColor: colors.amberOutline },
  invalid: { borderWidth: 2, borderColor: colors.danger },
});
