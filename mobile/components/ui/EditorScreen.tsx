import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { Button } from './Button';
import { FormScreen } from './FormScreen';

interface SaveAction<Result> {
  onSave: (result: Result) => Promise<void>;
  /** Navigates away after a successful save. */
  onExit: () => void;
}

interface EditorScreenProps<Result> extends SaveAction<Result> {
  title: string;
  form: { isChanged: boolean; failedSubmitCount: number; validateForm: () => Result | undefined };
  secondaryAction?: SaveAction<Result> & { label: string };
  onDiscard?: () => Promise<void>;
  children: ReactNode;
}

/** A form with a Save button, which asks before unsaved changes are left behind. */
export function EditorScreen<Result>({
  title,
  form,
  secondaryAction,
  onDiscard,
  children,
  ...primaryAction
}: EditorScreenProps<Result>) {
  const { t } = useTranslation();
  const isSavedRef = useRef(false);
  const [submitForm, isSaving] = useAction(async ({ onSave, onExit }: SaveAction<Result>) => {
    const result = form.validateForm();
    if (!result) return;
    await onSave(result);
    isSavedRef.current = true;
    onExit();
  });
  useLeaveGuard({
    isSavedRef,
    isChanged: form.isChanged,
    onSave: () => submitForm(primaryAction),
    onDiscard,
  });

  const footer = (
    <View style={layout.wrappingRow}>
      {secondaryAction && (
        <Button
          variant="secondary"
          label={secondaryAction.label}
          onPress={() => submitForm(secondaryAction)}
        />
      )}
      <Button
        label={t('common.save')}
        isBusy={isSaving}
        onPress={() => submitForm(primaryAction)}
        style={layout.grow}
      />
    </View>
  );
  return (
    <FormScreen title={title} failedSubmitCount={form.failedSubmitCount} footer={footer}>
      {children}
    </FormScreen>
  );
}
