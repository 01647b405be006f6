import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Logo } from '@/components/ui/Logo';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

const TILE_SIZE = 56;

/** What the steps of one flow have in common. */
export interface FlowHeader extends Pick<ScreenProps, 'headerAction' | 'onBack'> {
  title: string;
  /** From 0 to 1. */
  progress?: number;
}

interface StepScreenProps {
  header: FlowHeader;
  /** The logo is shown when there is none. */
  icon?: IconName;
  heading: string;
  message: string;
  footer?: ReactNode;
  children?: ReactNode;
}

/** One task of a sign-in or security flow. */
export function StepScreen({
  header: { progress, ...header },
  icon,
  heading,
  message,
  footer,
  children,
}: StepScreenProps): ReactNode {
  useAnnouncement(heading);
  return (
    <Screen key={heading} {...header} footer={footer}>
      {progress !== undefined && <ProgressBar label={header.title} progress={progress} />}
      {icon ? <IconTile icon={icon} size={TILE_SIZE} /> : <Logo size={TILE_SIZE} />}
      <Stack gap="xs">
        <AppText variant="pageTitle" isHeading>
          {heading}
        </AppText>
        <AppText color="onSurfaceVariant">{message}</AppText>
      </Stack>
      {children}
    </Screen>
  );
}
