import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { MemberFormState } from '../hooks/useMemberForm';

interface MemberFormFooterProps {
  form: MemberFormState;
  submitLabel: string;
}

export function MemberFormFooter({ form, submitLabel }: MemberFormFooterProps): ReactNode {
  return (
    <>
      {form.errorMessage ? <Notice tone="error" message={form.errorMessage} /> : null}
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
