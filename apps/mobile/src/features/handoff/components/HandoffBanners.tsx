/* eslint-disable -- PLACEHOLDER */
import type { ReactNode } from 'react';

/** A check-in, emergency request or ownership claim that waits for this user, on Home. */
export function HandoffBanners(): ReactNode {
  return null;
}
