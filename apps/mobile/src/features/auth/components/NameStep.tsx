import { displayNameSchema } from '@kinrelay/shared/auth/userSchemas';
import { useMutation } from '@tanstack/react-query';
import moment from 'moment-timezone';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { TextField } from '@/components/ui/TextField';
import { updateProfile } from '@/store/useSessionStore';
import { parseField, splitFormError } from '../formErrors';
import { StepScreen, type FlowHeader } from './StepScreen';

interface NameStepProps {
  header: FlowHeader;
}

export function NameStep({ header }: NameStepProps): ReactNode {
  const [text, setText] = useState('');
  const saving = useMutation({
    mutationFn: () =>
      updateProfile({
        displayName: parseField(displayNameSchema, text),
        timeZone: moment.tz.guess(),
      }),
  });
  const handleSave = (): void => saving.mutate();
  const { fieldError, noticeProps } = splitFormError(saving.error, handleSave);
  return (
    <StepScreen
      header={header}
      icon="account-outline"
      heading="What is your name?"
      message="The people you share a care record with will see it."
      footer={<Button label="Continue" isLoading={saving.isPending} onPress={handleSave} />}
    >
      <TextField
        label="Your name"
        value={text}
        error={fieldError}
        onChangeText={setText}
        onSubmitEditing={handleSave}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
      />
      <ErrorNotice {...noticeProps} />
    </StepScreen>
  );
}
