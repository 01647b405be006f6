import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { createPasskeyProof, type FactorProof } from '../factorProofs';

interface PasskeyButtonProps {
  label: string;
  variant: 'filled' | 'outlined';
  onSubmit: (proof: FactorProof) => Promise<void>;
}

export function PasskeyButton({ onSubmit, ...buttonProps }: PasskeyButtonProps): ReactNode {
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const proof = await createPasskeyProof();
      if (proof) {
        await onSubmit(proof);
      }
    },
  });
  return (
    <>
      <ErrorNotice error={error} />
      <Button {...buttonProps} icon="fingerprint" isLoading={isPending} onPress={mutate} />
    </>
  );
}
