/* eslint-disable -- PLACEHOLDER */
export interface ImagePicker {}
