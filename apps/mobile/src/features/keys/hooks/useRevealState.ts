import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** A revealed value is masked again when the app goes to the background. */
export function useRevealState(): [boolean, (isRevealed: boolean) => void] {
  const [isRevealed, setIsRevealed] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      // Not on `inactive`: iOS reports that state during the Face ID prompt of another field.
      if (state === 'background') {
        setIsRevealed(false);
      }
    });
    return () => subscription.remove();
  }, []);
  return [isRevealed, setIsRevealed];
}
