/* eslint-disable -- PLACEHOLDER */
import type { ReactNode } from 'react';

/** A missing private key, or a reset that this user may cancel or approve, on Home. */
export function SecurityBanners(): ReactNode {
  return null;
}
