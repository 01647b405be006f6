import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';

interface FileKind {
  label: string;
  icon: IconName;
  tone: Tone;
}

const KIND_BY_MIME_PATTERN: [RegExp, FileKind][] = [
  [/^application\/pdf$/, { label: 'PDF', icon: 'file-document-outline', tone: 'primary' }],
  [/^image\//, { label: 'Photo', icon: 'image-outline', tone: 'tertiary' }],
  [/msword|wordprocessingml/, { label: 'Word', icon: 'file-word-outline', tone: 'info' }],
  [/ms-excel|spreadsheetml/, { label: 'Excel', icon: 'file-excel-outline', tone: 'success' }],
];

const TEXT_KIND: FileKind = { label: 'Text', icon: 'text-box-outline', tone: 'neutral' };

export function getFileKind(mime: string): FileKind {
  return KIND_BY_MIME_PATTERN.find(([pattern]) => pattern.test(mime))?.[1] ?? TEXT_KIND;
}
