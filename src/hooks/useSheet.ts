import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface SheetController {
  isOpen: boolean;
  open: () => void;
  /** `afterClose` waits for the dismissal, because iOS drops a navigation that starts during it. */
  close: (afterClose?: () => void) => void;
  /** Called by `Sheet`. */
  handleDismissed: () => void;
}

export function useSheet(isInitiallyOpen = false): SheetController {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const pendingCallback = useRef<(() => void) | undefined>(undefined);

  const handleDismissed = useCallback(() => {
    const afterClose = pendingCallback.current;
    pendingCallback.current = undefined;
    afterClose?.();
  }, []);

  // A choice still takes effect when the screen closes before the sheet has finished closing.
  useEffect(() => handleDismissed, [handleDismissed]);

  return {
    isOpen,
    open() {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    close(afterClose) {
      // A second tap during the closing animation must not replace the first choice.
      pendingCallback.current ??= afterClose;
      setIsOpen(false);
    },
    handleDismissed,
  };
}
