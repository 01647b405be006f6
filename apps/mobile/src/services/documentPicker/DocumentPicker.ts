/* eslint-disable -- PLACEHOLDER */
export interface DocumentPicker {}
