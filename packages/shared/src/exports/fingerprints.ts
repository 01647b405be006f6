import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { getAnsweredRows, isAnswered, type FieldValues } from '../records/fieldDeclarations';
import { getItemTitle } from '../records/formatFields';
import type { ListItem, RecordContent } from '../records/recordContent';
import { FORM_SCOPES, LIST_SCOPES, RECORD_SCOPES, SCOPE_LABELS } from '../records/scopes';
import { selectGrantContent, type DocumentGrant } from './selectGrantContent';

const HASH_LENGTH = 16;

/** Maps the key of each part of a document to a hash of its values when it was read or printed. */
export const fingerprintSchema = z.record(z.string(), z.string());
export type Fingerprint = z.infer<typeof fingerprintSchema>;

export interface DocumentContent extends RecordContent {
  photoDocId: string | null;
}

/** The unit in which a change is reported: a form or one list item. */
export interface DocumentPart {
  key: string;
  label: string;
  fields: FieldValues;
}

/** Ignores key order, row ids and unanswered fields, none of which a reader can see. */
function normalizeFields(fields: FieldValues): unknown[] {
  return Object.keys(fields)
    .filter((key) => key !== 'id' && isAnswered(fields[key]))
    .sort()
    .map((key) => {
      const value = fields[key];
      return [key, Array.isArray(value) ? getAnsweredRows(value).map(normalizeFields) : value];
    });
}

function hashFields(fields: FieldValues): string {
  const json = JSON.stringify(normalizeFields(fields));
  return bytesToHex(sha256(utf8ToBytes(json))).slice(0, HASH_LENGTH);
}

/** Lists the answered parts of `content` that the document of `grant` shows. */
export function listDocumentParts(content: DocumentContent, grant: DocumentGrant): DocumentPart[] {
  const { forms, lists } = selectGrantContent(content, grant);
  const itemParts = LIST_SCOPES.flatMap((scope) => {
    const items: ListItem[] = lists[scope]?.items ?? [];
    return items.map(({ id, fields }) => ({
      key: `${scope}.${id}`,
      label: `${SCOPE_LABELS[scope]}: ${getItemTitle(scope, fields)}`,
      fields,
    }));
  });
  const noneKnownParts = LIST_SCOPES.filter((scope) => lists[scope]?.isNoneKnown).map((scope) => ({
    key: scope,
    label: SCOPE_LABELS[scope],
    fields: { isNoneKnown: true },
  }));
  const formParts = FORM_SCOPES.map((scope) => ({
    key: scope,
    label: SCOPE_LABELS[scope],
    fields: forms[scope]?.fields ?? {},
  }));
  const photoPart = {
    key: 'photo',
    label: 'Photo',
    fields: { photoDocId: content.photoDocId ?? 'none' },
  };
  return [...itemParts, ...noneKnownParts, ...formParts, photoPart].filter(
    ({ fields }) => normalizeFields(fields).length > 0
  );
}

export function createFingerprint(parts: DocumentPart[]): Fingerprint {
  return Object.fromEntries(parts.map(({ key, fields }) => [key, hashFields(fields)]));
}

/** Returns a label for each part that was added, edited or removed since `fingerprint`. */
export function listChangeLabels(parts: DocumentPart[], fingerprint: Fingerprint): string[] {
  const editedLabels = parts
    .filter(({ key, fields }) => fingerprint[key] !== hashFields(fields))
    .map((part) => part.label);
  const removedKeys = Object.keys(fingerprint).filter(
    (key) => !parts.some((part) => part.key === key)
  );
  const clearedLabels = RECORD_SCOPES.filter((scope) => removedKeys.includes(scope)).map(
    (scope) => SCOPE_LABELS[scope]
  );
  const removedItemLabels = LIST_SCOPES.filter((scope) =>
    removedKeys.some((key) => key.startsWith(`${scope}.`))
  ).map((scope) => `${SCOPE_LABELS[scope]}: something was taken off the list`);
  return [...editedLabels, ...clearedLabels, ...removedItemLabels];
}
