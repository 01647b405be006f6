import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Stack } from './Stack';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  help?: string;
  error?: string;
}

interface FieldFrameProps extends FieldProps {
  children: ReactNode;
}

/** The visible label, help text and error around a form control. */
export function FieldFrame({ label, help, error, children }: FieldFrameProps): ReactNode {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Stack gap="xs">
      <View>
        <AppText variant="cardTitle">{label}</AppText>
        {help ? <AppText variant="secondary">{help}</AppText> : null}
      </View>
      {children}
      {error ? (
        <AppText role="alert" variant="secondary" color="error">
          {error}
        </AppText>
      ) : null}
    </Stack>
  );
}
