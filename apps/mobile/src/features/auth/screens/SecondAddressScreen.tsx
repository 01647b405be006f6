import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { deleteSecondAddress } from '@/services/api/endpoints/security';
import { useSessionStore } from '@/store/useSessionStore';
import { AddressFlow } from '../components/AddressFlow';
import { applySecurityChange } from '../securityActions';

export function SecondAddressScreen(): ReactNode {
  const navigation = useNavigation();
  const removableEmail = useSessionStore(({ user }) =>
    user?.hasPasskey ? user.secondEmail : null
  );

  async function handleRemove(): Promise<void> {
    await applySecurityChange(deleteSecondAddress);
    navigation.goBack();
  }

  const removeButton = (
    <ConfirmButton
      label="Remove my second address"

      dialog={{
        title: 'Remove this address?',
        message: `${removableEmail} will no longer get sign-in codes or urgent notices.`,
        confirmLabel: 'Remove address',
      }}
      onConfirm={handleRemove}
    />
  );
  return (
    <AddressFlow
      kind="second"
      header={{ title: 'Second address' }}
      secondaryAction={removableEmail ? removeButton : null}
      onChanged={navigation.goBack}
    />
  );
}
