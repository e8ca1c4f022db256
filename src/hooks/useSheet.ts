import { useRef, useState } from 'react';

export interface SheetController {
  isVisible: boolean;
  /**
   * Starts the exit animation. `afterClose` runs once the sheet is gone, because
   * iOS cannot present another sheet, a picker or the share sheet before that.
   */
  close(afterClose?: () => void): void;
  handleHidden(): void;
}

/** A sheet is open while it is mounted; `onClose` must unmount it. */
export function useSheet(onClose: () => void): SheetController {
  const [isVisible, setIsVisible] = useState(true);
  const afterCloseRef = useRef<(() => void) | undefined>(undefined);
  return {
    isVisible,
    close(afterClose) {
      afterCloseRef.current ??= afterClose;
      setIsVisible(false);
    },
    handleHidden() {
      onClose();
      afterCloseRef.current?.();
    },
  };
}
