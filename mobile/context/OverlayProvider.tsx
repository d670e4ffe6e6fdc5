import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Dialog, type DialogContent } from '@/components/ui/Dialog';
import { Snackbar, type SnackbarContent } from '@/components/ui/Snackbar';
import { useRequiredContext } from './useRequiredContext';

const SNACKBAR_DURATION_MS = 4000;
const ACTION_SNACKBAR_DURATION_MS = 8000;

/** Renders a sheet that stays open when the screen that opened it is removed. */
type SheetRenderer = (closeSheet: () => void) => ReactNode;

interface Overlays {
  showDialog: (content: DialogContent) => void;
  showSnackbar: (content: SnackbarContent) => void;
  showSheet: (renderSheet: SheetRenderer) => void;
}

const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  return useRequiredContext(OverlayContext);
}

export function OverlayProvider({ children }: { children: ReactNode }) {
  const [dialog, setDialog] = useState<DialogContent | null>(null);
  const [snackbar, setSnackbar] = useState<SnackbarContent | null>(null);
  const [sheet, setSheet] = useState<ReactNode>(null);
  const overlays = useMemo<Overlays>(
    () => ({
      showDialog: setDialog,
      showSnackbar: setSnackbar,
      showSheet: (renderSheet) => setSheet(renderSheet(() => setSheet(null))),
    }),
    [],
  );

  useEffect(() => {
    if (!snackbar) return;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(
      () => setSnackbar(null),
      snackbar.action ? ACTION_SNACKBAR_DURATION_MS : SNACKBAR_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <OverlayContext value={overlays}>
      {children}
      {sheet}
      {snackbar && <Snackbar {...snackbar} onClose={() => setSnackbar(null)} />}
      {dialog && <Dialog {...dialog} onClose={() => setDialog(null)} />}
    </OverlayContext>
  );
}
