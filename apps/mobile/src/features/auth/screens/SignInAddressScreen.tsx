import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AddressFlow } from '../components/AddressFlow';

export function SignInAddressScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <AddressFlow
      kind="sign-in"
      header={{ title: 'Sign-in address' }}
      onChanged={navigation.goBack}
    />
  );
}
