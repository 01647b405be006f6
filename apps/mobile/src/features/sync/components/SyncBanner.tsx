/* eslint-disable -- PLACEHOLDER */
import type { ReactNode } from 'react';

/** Offline, expired-session and needs-a-decision banners, under every header. */
export function SyncBanner(): ReactNode {
  return null;
}
