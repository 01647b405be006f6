/* eslint-disable -- PLACEHOLDER */
import type { ReactNode } from 'react';
import type { FieldProps } from '@/components/ui/FieldFrame';

interface DateFieldProps extends FieldProps {
  /** A `date` value is `YYYY-MM-DD` and a `time` value is `HH:mm`. */
  mode?: 'date' | 'time';
  value: string | null;
  onChange: (value: string | null) => void;
}

export function DateField(props: DateFieldProps): ReactNode {
  return null;
}
