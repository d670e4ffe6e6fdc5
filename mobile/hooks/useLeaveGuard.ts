import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/context/OverlayProvider';
import { useAction } from './useAction';

interface LeaveGuardOptions {
  isChanged: boolean;
  /** Set after saving. A ref, because the screen is left before it renders again. */
  isSavedRef: RefObject<boolean>;
  saveLabel?: string;
  /** Responsible for leaving the screen once it has saved. */
  onSave: () => void;
  onDiscard?: () => Promise<void> | void;
}

/** Asks to save, discard or stay when a changed form is left. */
export function useLeaveGuard({
  isChanged,
  isSavedRef,
  saveLabel,
  onSave,
  onDiscard,
}: LeaveGuardOptions): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useOverlays();
  const [discardAndLeave] = useAction(async (leaveScreen: () => void) => {
    await onDiscard?.();
    leaveScreen();
  });

  usePreventRemove(isChanged, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isSavedRef.current) return leaveScreen();
    showDialog({
      title: t('form.leaveTitle'),
      message: t('form.leaveMessage'),
      primaryAction: { label: saveLabel ?? t('common.save'), onPress: onSave },
      cancelLabel: t('form.keepEditing'),
      destructiveAction: { label: t('form.discard'), onPress: () => discardAndLeave(leaveScreen) },
    });
  });
}
