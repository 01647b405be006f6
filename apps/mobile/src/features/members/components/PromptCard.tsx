import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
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
      <Row>
        <IconTile icon={icon} tone="tertiary" size={48} />
        <AppText variant="cardTitle" isHeading>
          {title}
        </AppText>
      </Row>
      <AppText variant="secondary">{message}</AppText>
      <Stack gap="xxs">{children}</Stack>
    </Card>
  );
}
