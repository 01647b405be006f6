/* eslint-disable -- PLACEHOLDER */
import type { DocumentPicker } from './DocumentPicker';

export const nativeDocumentPicker = {} as DocumentPicker;
