import type { ReactNode } from 'react';
import { FieldLabelSuffixContext, useFieldLabel } from '@/components/ui/useFieldLabel';

interface FieldLabelSuffixProps {
  suffix: string;
  children: ReactNode;
}

/** Announces `suffix` after each field's label, ahead of any suffix from further out. */
export function FieldLabelSuffix({ suffix, children }: FieldLabelSuffixProps): ReactNode {
  return (
    <FieldLabelSuffixContext value={useFieldLabel(suffix)}>{children}</FieldLabelSuffixContext>
  );
}
