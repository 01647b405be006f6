import type { ErrorMessages } from '../common/errorTypes';
import { formatFileSize } from './fileSizes';

export const DOCUMENT_ERROR_MESSAGES = {
  file_empty: 'This file is empty. Save or scan it again, then add the new copy.',
  file_too_large: 'This file is larger than 50 MB. Try a smaller scan.',
  file_type_unsupported:
    'The vault cannot hold this kind of file. Add a PDF, a photo, or a Word, Excel or text file.',
  file_infected: 'The virus check found something harmful in this file, so it was removed.',
  file_encrypted:
    'This file is locked with a password, so it can’t be checked for viruses and was removed. Open it, choose Print, save it as a PDF, and add that unlocked copy.',
  file_too_complex:
    'This file has too much packed inside, so it can’t be checked for viruses and was removed. Save it as a PDF or in smaller parts, and add it again.',
  file_unreadable: 'This file could not be read. Save it to this phone, then add it again.',
  camera_denied: 'Kinrelay is not allowed to use the camera. You can add a file instead.',
  camera_unavailable: 'The camera is not available. You can add a file instead.',
  photo_library_denied: 'Kinrelay is not allowed to see your photos. You can add a file instead.',
  photo_unreadable: 'This file is not a picture that can be shown. Choose another photo.',
  upload_incomplete: 'The upload was interrupted. It will be tried again.',
  storage_limit_reached: ({ usedBytes, remainingBytes }) =>
    `There is not enough room in the vault for this file. ${formatFileSize(Number(usedBytes))} used, ${formatFileSize(Number(remainingBytes))} left.`,
  document_limit_reached: 'A record holds up to 5,000 documents. Delete one to add another.',
  document_not_found: 'This document is no longer in the vault.',
  document_not_scanned: 'This document is still being checked for viruses. Try again shortly.',
  document_changed:
    'Someone else changed this document first. Look at its details, then make your change again.',
} satisfies ErrorMessages;
