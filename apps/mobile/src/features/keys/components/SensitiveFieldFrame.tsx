import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Stack } from '@/components/ui/Stack';

interface SensitiveFieldFrameProps {
  label: string;
  help?: string;
  isEditable: boolean;
  children: ReactNode;
}

/** Labels the field like its neighbors: as a form control in an editor, and as text elsewhere. */
export function SensitiveFieldFrame({
  label,
  help,
  isEditable,
  children,
}: SensitiveFieldFrameProps): ReactNode {
  return isEditable ? (
    <FieldFrame label={label} help={help}>
      {children}
    </FieldFrame>
  ) : (
    <Stack gap="xxs">
      <AppText variant="secondary">{label}</AppText>
      {children}
    </Stack>
  );
}
