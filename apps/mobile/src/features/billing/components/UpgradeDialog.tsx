import { getErrorMessage } from '@kinrelay/shared/common/errorMessages';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Stack } from '@/components/ui/Stack';
import { useUpgradePromptStore } from '@/store/useUpgradePromptStore';

function closePrompt(): void {
  useUpgradePromptStore.setState({ error: null });
}

/** Names the limit that was reached. Only the plan's holder is offered a purchase. */
export function UpgradeDialog(): ReactNode {
  const navigation = useNavigation();
  const error = useUpgradePromptStore((state) => state.error);
  if (!error) {
    return null;
  }

  const isOwner = error.details.isOwner === true;
  const ownerTitle = error.code === 'plan_lapsed' ? 'Renew to keep editing' : 'Upgrade your plan';

  function handleSeePlans(): void {
    closePrompt();
    navigation.navigate('Plan');
  }

  return (
    <Dialog isOpen title={isOwner ? ownerTitle : 'Not available right now'} onClose={closePrompt}>
      <AppText color="onSurfaceVariant">{getErrorMessage(error)}</AppText>
      {isOwner ? (
        <Stack gap="xs">
          <Button label="See plans" onPress={handleSeePlans} />
          <Button label="Not now" variant="text" tone="neutral" onPress={closePrompt} />
        </Stack>
      ) : (
        <AppText variant="secondary">
          The record’s owner looks after the plan. Kinrelay is always free for you.
        </AppText>
      )}
    </Dialog>
  );
}
