import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useOverlays } from '@/context/OverlayProvider';
import { getErrorCode } from '@/services/api/error-code';

/** Adapts an async task to a press handler: ignores presses while it runs, and reports a failure. */
export function useAction<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
): [runTask: (...args: Args) => void, isRunning: boolean] {
  const { t } = useTranslation();
  const { showSnackbar } = useOverlays();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would miss a second press within the same frame.
  const isRunningRef = useRef(false);

  async function runTask(args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task(...args);
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'unexpected') console.error(error);
      Keyboard.dismiss();
      showSnackbar({ message: `${t(`errors.${code}.title`)}\n${t(`errors.${code}.message`)}` });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [(...args) => void runTask(args), isRunning];
}
