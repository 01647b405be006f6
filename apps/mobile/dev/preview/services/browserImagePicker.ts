/* eslint-disable -- PLACEHOLDER */
import type { ImagePicker } from '@/services/imagePicker/ImagePicker';

export const browserImagePicker = {} as ImagePicker;
