import { useEffect } from 'react';

/** The screen reader ignores a focus request until the native modal has been dismissed. */
const DISMISSAL_DELAY_MS = 100;

let focusLastPressedControl = (): void => undefined;

export function setLastPressedControl(focusControl: () => void): void {
  focusLastPressedControl = focusControl;
}

/** When a dialog ends, returns the screen reader's focus to the control that opened it. */
export function useFocusRestoration(isDialogActive: boolean): void {
  useEffect(() => {
    if (!isDialogActive) {
      return undefined;
    }
    const focusOpener = focusLastPressedControl;
    return () => void setTimeout(focusOpener, DISMISSAL_DELAY_MS);
  }, [isDialogActive]);
}
