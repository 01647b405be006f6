import { createContext, useContext } from 'react';

/** Text that every field inside the provider announces after its label, such as "step 2 of 6". */
export const FieldLabelSuffixContext = createContext<string | null>(null);

export function useFieldLabel(label: string): string {
  const suffix = useContext(FieldLabelSuffixContext);
  return suffix ? `${label}, ${suffix}` : label;
}
