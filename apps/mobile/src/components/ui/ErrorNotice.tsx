import { getErrorMessage } from '@kinrelay/shared/common/errorMessages';
import type { ReactNode } from 'react';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  /** Nothing is rendered while this is `null` or `undefined`. */
  error: unknown;
  onRetry?: () => void;
}

export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactNode {
  if (!error) {
    return null;
  }
  return (
    <Notice
      tone="error"
      message={getErrorMessage(error)}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}
