/** Completes a sentence about `count` changes, such as "1 change is" or "2 changes are". */
export function formatChangeCount(count: number, singularVerb: string, pluralVerb: string): string {
  return count === 1 ? `1 change ${singularVerb}` : `${count} changes ${pluralVerb}`;
}
