import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import type { IconName } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';

interface PromptCardProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that answer the prompt. */
  children: ReactNode;
}

export function PromptCard({ icon, title, message, children }: PromptCardProps): ReactNode {
  return (
    <Card>
      <CardHeading icon={icon} tone="tertiary" title={title} />
      <AppText variant="secondary">{message}</AppText>
      <Stack gap="xxs">{children}</Stack>
    </Card>
  );
}
