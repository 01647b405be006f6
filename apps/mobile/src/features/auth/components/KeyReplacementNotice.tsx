import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';

export const KEY_REPLACEMENT_WARNING =
  'Protected numbers stay locked until the record’s owner or a released successor shares them with you again. If nobody can, the owner must enter them again. Medications and all other care details are not affected.';

export function KeyReplacementNotice(): ReactNode {
  return (
    <Notice
      tone="warning"
      title="This also replaces your personal key"
      message={KEY_REPLACEMENT_WARNING}
    />
  );
}
