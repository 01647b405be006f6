import { displayNameSchema } from '@kinrelay/shared/auth/userSchemas';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { updateProfile, useSessionStore } from '@/store/useSessionStore';

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useSessionStore((state) => state.user);
  const [displayName, setDisplayName] = useState(user?.displayName ?? '');
  const [fieldError, setFieldError] = useState<string>();
  const update = useMutation({ mutationFn: updateProfile, onSuccess: () => navigation.goBack() });

  function handleSave(): void {
    const result = displayNameSchema.safeParse(displayName);
    setFieldError(result.error?.issues[0]?.message);
    if (result.success) {
      update.mutate({ displayName: result.data });
    }
  }

  return (
    <Screen
      title="Profile"
      footer={
        <>
          <ErrorNotice error={update.error} />
          <Button label="Save" isLoading={update.isPending} onPress={handleSave} />
        </>
      }
    >
      <TextField
        label="Your name"
        help="People in your circles see this name."
        autoComplete="name"
        autoCapitalize="words"
        value={displayName}
        error={fieldError}
        onChangeText={setDisplayName}
        onSubmitEditing={handleSave}
      />
      <RowCard>
        <ListRow
          title="Sign-in address"
          description={user?.email}
          icon="email-outline"
          onPress={() => navigation.navigate('SignInAddress')}
        />
      </RowCard>
    </Screen>
  );
}
