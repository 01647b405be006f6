import { supportRequestSchema } from '@kinrelay/shared/settings/settingsSchemas';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { sendSupportRequest } from '@/services/api/endpoints/settings';
import { createPersistedUserStore } from '@/store/createStores';
import { useSessionStore } from '@/store/useSessionStore';

const useSupportDraftStore = createPersistedUserStore('supportDraft', { message: '' });

function setMessage(message: string): void {
  useSupportDraftStore.setState({ message });
}

export function SupportScreen(): ReactNode {
  const email = useSessionStore((state) => state.user?.email);
  const message = useSupportDraftStore((state) => state.message);
  const [fieldError, setFieldError] = useState<string>();
  const request = useMutation({ mutationFn: sendSupportRequest, onSuccess: () => setMessage('') });

  function handleSend(): void {
    const result = supportRequestSchema.safeParse({ message });
    setFieldError(result.error?.issues[0]?.message);
    if (result.success) {
      request.mutate(message);
    }
  }

  return (
    <Screen
      title="Contact support"
      footer={
        <>
          <ErrorNotice error={request.error} />
          <Button label="Send" isLoading={request.isPending} onPress={handleSend} />
        </>
      }
    >
      {request.isSuccess && <Notice tone="success" message={`Sent. We will reply to ${email}.`} />}
      <TextField
        label="How can we help?"
        help="This goes by e-mail, so leave out health details and account numbers."
        multiline
        value={message}
        error={fieldError}
        onChangeText={setMessage}
      />
      <AppText variant="secondary">
        Requests from Guardian plans are answered first. In an emergency, call your local emergency
        number.
      </AppText>
    </Screen>
  );
}
