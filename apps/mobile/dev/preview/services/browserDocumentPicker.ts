/* eslint-disable -- PLACEHOLDER */
import type { DocumentPicker } from '@/services/documentPicker/DocumentPicker';

export const browserDocumentPicker = {} as DocumentPicker;
