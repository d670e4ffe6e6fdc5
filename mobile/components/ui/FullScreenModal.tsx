import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface FullScreenModalProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A transparent layer over the whole screen, including Android's system bars. */
export function FullScreenModal({ label, onClose, children }: FullScreenModalProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
