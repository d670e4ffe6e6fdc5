import type { ComponentProps } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, sansStyles, spacing } from '@/constants/theme';
import { Field, type FieldProps, getInputStyle } from './Field';

// `maxLength` would cut off text that an input method is composing. Length is checked on save.
type InputProps = Omit<ComponentProps<typeof TextInput>, 'maxLength'>;

export function BareTextInput({ style, ...inputProps }: InputProps) {
  return (
    <TextInput placeholderTextColor={colors.muted} style={[styles.text, style]} {...inputProps} />
  );
}

export function TextField({
  label,
  error,
  needsReview,
  hint,
  isTall,
  ...inputProps
}: FieldProps & InputProps & { isTall?: boolean }) {
  return (
    <Field label={label} error={error} needsReview={needsReview} hint={hint}>
      <BareTextInput
        accessibilityLabel={label}
        style={[
          getInputStyle({ error, needsReview }),
          inputProps.multiline && styles.multiline,
          isTall && styles.tall,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { minWidth: 0, fontSize: sansStyles.body.fontSize, color: colors.text },
  multiline: { paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
  tall: { minHeight: 112 },
});
