import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSessionStore } from '@/store/useSessionStore';
import { RecoveryKeyFlow } from '../components/RecoveryKeyFlow';
import { StepScreen } from '../components/StepScreen';
import { replaceRecoveryKey } from '../securityActions';

const HEADER = { title: 'New recovery key' };

export function NewRecoveryKeyScreen(): ReactNode {
  const navigation = useNavigation();
  const { user, hasPrivateKey } = useSessionStore();
  const [isReplaced, setIsReplaced] = useState(false);

  if (!user || !hasPrivateKey) {
    return (
      <StepScreen
        header={HEADER}
        icon="key-outline"
        heading="Restore your personal key first"
        message="A recovery key protects your personal key, and this phone does not have it yet."
        footer={<Button label="Restore my key" onPress={() => navigation.navigate('RestoreKey')} />}
      />
    );
  }

  if (isReplaced) {
    return (
      <StepScreen
        header={HEADER}
        icon="check-circle-outline"
        heading="Your new recovery key is ready"
        message="The old one no longer works. You can throw it away."
        footer={<Button label="Done" onPress={navigation.goBack} />}
      />
    );
  }

  return (
    <RecoveryKeyFlow
      header={HEADER}
      email={user.email}
      notice={
        <Notice
          tone="info"
          message="This is a new key. It replaces your old one only when you finish."
        />
      }
      onConfirm={(recoveryKey) =>
        replaceRecoveryKey(user, recoveryKey).then(() => setIsReplaced(true))
      }
    />
  );
}
