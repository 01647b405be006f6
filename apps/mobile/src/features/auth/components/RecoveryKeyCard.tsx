import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { SPACING } from '@/theme/metrics';
import { shareRecoveryKeyFile } from '../recoveryKeyFile';

const GROUPS_PER_LINE = 4;

interface RecoveryKeyCardProps {
  email: string;
  recoveryKey: string;
}

export function RecoveryKeyCard({ email, recoveryKey }: RecoveryKeyCardProps): ReactNode {
  const sharing = useMutation({ mutationFn: () => shareRecoveryKeyFile(email, recoveryKey) });
  const groups = recoveryKey.split('-');
  const lines = [groups.slice(0, GROUPS_PER_LINE), groups.slice(GROUPS_PER_LINE)];
  // A screen reader would pronounce each group as a word.
  const spelledKey = groups.map((group) => group.split('').join(' ')).join(', ');
  return (
    <Card>
      <AppText
        variant="dialogTitle"
        isCentered
        selectable
        accessibilityHint={spelledKey}
        style={styles.key}
      >
        {lines.map((line) => line.join(' ')).join('\n')}
      </AppText>
      <ErrorNotice error={sharing.error} />
      <Button
        label="Save or print"
        variant="tonal"
        icon="printer-outline"
        onPress={sharing.mutate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  key: { paddingVertical: SPACING.xs, letterSpacing: 1.5 },
});
