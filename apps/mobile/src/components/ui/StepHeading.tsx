import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';
import { Stack } from './Stack';

interface StepHeadingProps {
  title: string;
  help?: string;
  stepNumber: number;
  stepCount: number;
}

/** Takes the screen reader's focus when it mounts. Give each step's `Screen` its own `key`. */
export function StepHeading({ title, help, stepNumber, stepCount }: StepHeadingProps): ReactNode {
  const headingRef = useRef<Text>(null);

  useEffect(() => {
    if (headingRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
    }
  }, []);

  return (
    <Stack gap="lg">
      <ProgressBar label="Progress" progress={stepNumber / stepCount} />
      <Stack gap="xxs">
        <AppText
          ref={headingRef}
          variant="pageTitle"
          isHeading
          aria-label={`${title}, step ${stepNumber} of ${stepCount}`}
        >
          {title}
        </AppText>
        {help ? <AppText color="onSurfaceVariant">{help}</AppText> : null}
      </Stack>
    </Stack>
  );
}
