import { z } from 'zod';
import { createTextSchema } from '../common/schemas';

export const ACCOUNT_DELETION_DELAY_DAYS = 30;
export const ARCHIVE_FORMAT_VERSION = 1;

const MAX_SUPPORT_MESSAGE_LENGTH = 5000;

export const supportRequestSchema = z.object({
  message: createTextSchema(MAX_SUPPORT_MESSAGE_LENGTH).trim().min(1, 'Tell us how we can help.'),
});
