import type { ReactNode } from 'react';
import type { Tone } from '@/theme/colors';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Stack } from './Stack';

interface CardHeadingProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Shown under the message, such as a status pill. */
  children?: ReactNode;
}

/** The picture, title and message that open a card. At large text sizes the picture goes on top. */
export function CardHeading({
  title,
  message,
  icon,
  tone,
  leading,
  children,
}: CardHeadingProps): ReactNode {
  const isNarrowLayout = useIsNarrowLayout();
  const Container = isNarrowLayout ? Stack : Row;
  return (
    <Container>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} size={48} />)}
      <Stack gap="xxs" isFlexible={!isNarrowLayout}>
        <AppText variant="cardTitle" isHeading>
          {title}
        </AppText>
        {message ? <AppText variant="secondary">{message}</AppText> : null}
        {children}
      </Stack>
    </Container>
  );
}
