import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenLinkPath(): (linkPath: string) => void {
  const linkTo = useLinkTo();
  return useCallback(
    (linkPath) => {
      try {
        linkTo(`/${linkPath}`);
      } catch {
        // A newer server may name a screen that this build lacks.
        linkTo('/inbox');
      }
    },
    [linkTo]
  );
}
