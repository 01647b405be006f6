import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Stack } from './Stack';

interface GroupProps {
  title: string;
  children: ReactNode;
}

/** A small heading above related cards. */
export function Group({ title, children }: GroupProps): ReactNode {
  return (
    <Stack>
      <AppText variant="label" color="onSurfaceVariant" isHeading>
        {title}
      </AppText>
      {children}
    </Stack>
  );
}
