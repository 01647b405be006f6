/* eslint-disable -- PLACEHOLDER */
import type { ReactNode } from 'react';

/** Hides the app in the app switcher. */
export function PrivacyCover(): ReactNode {
  return null;
}
