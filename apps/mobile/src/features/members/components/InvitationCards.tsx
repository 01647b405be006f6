/* eslint-disable -- PLACEHOLDER */
import type { ReactNode } from 'react';

/** Invitations and confirmations that wait for this user, on Home. */
export function InvitationCards(): ReactNode {
  return null;
}
