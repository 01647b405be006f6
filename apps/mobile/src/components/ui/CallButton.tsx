import { getDialUrl } from '@kinrelay/shared/common/phoneNumbers';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { LabelledValue } from './LabelledValue';

interface CallButtonProps {
  name: string;
  /** The number as the family typed it. */
  phone: string;
}

export function CallButton({ name, phone }: CallButtonProps): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  const dialUrl = getDialUrl(phone);
  if (!dialUrl) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="phone-outline"
        tone="primary"
        label={`Call ${name}`}
        onPress={() => Linking.openURL(dialUrl).catch(() => setHasFailed(true))}
      />
      <Dialog
        isOpen={hasFailed}
        title="This device cannot make calls"
        onClose={() => setHasFailed(false)}
      >
        <LabelledValue label={`Call ${name} from a phone`} value={phone} />
      </Dialog>
    </>
  );
}
