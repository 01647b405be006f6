/* eslint-disable -- PLACEHOLDER */
import type { ImagePicker } from './ImagePicker';

export const nativeImagePicker = {} as ImagePicker;
