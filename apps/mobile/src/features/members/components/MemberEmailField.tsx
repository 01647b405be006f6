import type { ReactNode } from 'react';
import { TextField } from '@/components/ui/TextField';
import type { MemberFormState } from '../hooks/useMemberForm';

interface MemberEmailFieldProps {
  form: MemberFormState;
}

export function MemberEmailField({ form }: MemberEmailFieldProps): ReactNode {
  return (
    <TextField
      label="Their e-mail address"
      help="They sign in with this address. It is free for them."
      error={form.fieldErrors.email}
      value={form.draft.email}
      onChangeText={(email) => form.changeDraft({ email })}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
    />
  );
}
