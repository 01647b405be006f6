import { hasErrorCode } from '@kinrelay/shared/common/CodedError';
import { getErrorMessage, type ErrorCode } from '@kinrelay/shared/common/errorMessages';
import type { ReactNode } from 'react';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import type { FilePicker } from '../hooks/useFilePicker';

const NO_ACCESS_CODES: ErrorCode[] = [
  'camera_denied',
  'camera_unavailable',
  'photo_library_denied',
];

interface PickerErrorNoticeProps {
  picker: FilePicker;
}

export function PickerErrorNotice({ picker }: PickerErrorNoticeProps): ReactNode {
  if (!NO_ACCESS_CODES.some((code) => hasErrorCode(picker.error, code))) {
    return <ErrorNotice error={picker.error} />;
  }
  return (
    <Notice
      tone="warning"
      isAnnounced
      message={getErrorMessage(picker.error)}
      action={{ label: 'Choose a file instead', onPress: () => picker.openPicker('files') }}
    />
  );
}
