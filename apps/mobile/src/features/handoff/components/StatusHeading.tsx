import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import type { Tone } from '@/theme/colors';

export interface StatusHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function StatusHeading({ icon, tone, title, message }: StatusHeadingProps): ReactNode {
  return (
    <Row>
      <IconTile icon={icon} tone={tone} size={48} />
      <Stack gap="xxs" isFlexible>
        <AppText variant="cardTitle" isHeading>
          {title}
        </AppText>
        <AppText variant="secondary">{message}</AppText>
      </Stack>
    </Row>
  );
}
