import type { VaultDocument } from '../documents/documentSchemas';
import {
  getGroupRows,
  isAnswered,
  isFieldApplicable,
  type FieldEntry,
  type FieldValues,
} from './fieldDeclarations';
import { formatFieldValue, getItemSummary, getItemTitle } from './formatFields';
import type { ListItem, RecordContent } from './recordContent';
import { listContentFields } from './scopeFields';
import { isListScope, RECORD_SCOPES, SCOPE_LABELS, type RecordScope } from './scopes';

const EXCERPT_WORD_COUNT = 20;
const EXCERPT_LEADING_WORD_COUNT = 5;

/** Characters that Unicode decomposition leaves unchanged. */
const PLAIN_CHARACTERS: Record<string, string> = {
  đ: 'd',
  ł: 'l',
  ø: 'o',
  ı: 'i',
  ß: 'ss',
  '’': "'",
};

export interface SearchResult {
  id: string;
  scope: RecordScope;
  title: string;
  excerpt: string;
}

/** One list item, or one field of a form. */
interface SearchEntry extends Omit<SearchResult, 'excerpt'> {
  summary: string;
  /** Display text, in which a sensitive value is only its mask. */
  texts: string[];
}

export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[đłøıß’]/g, (character) => PLAIN_CHARACTERS[character] ?? character);
}

function getSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

function countMatchingTerms(text: string, terms: string[]): number {
  const searchText = normalizeSearchText(text);
  return terms.filter((term) => searchText.includes(term)).length;
}

function hasEveryTerm(text: string, terms: string[]): boolean {
  return terms.length > 0 && countMatchingTerms(text, terms) === terms.length;
}

function listAnsweredEntries(entries: FieldEntry[], values: FieldValues): FieldEntry[] {
  return entries.filter(
    ([key, declaration]) => isFieldApplicable(declaration, values) && isAnswered(values[key])
  );
}

function formatValues(entries: FieldEntry[], values: FieldValues): string[] {
  return listAnsweredEntries(entries, values).flatMap(([key, declaration]) => {
    if (declaration.type === 'group') {
      return getGroupRows(values[key]).map((row) =>
        formatValues(Object.entries(declaration.fields), row).join(' · ')
      );
    }
    const text = formatFieldValue(declaration, values[key]);
    return declaration.type === 'boolean' ? `${declaration.label} ${text}` : text;
  });
}

function listSearchEntries({ forms, lists }: RecordContent, scope: RecordScope): SearchEntry[] {
  const entries = listContentFields(scope);
  if (isListScope(scope)) {
    const items: ListItem[] = lists[scope]?.items ?? [];
    return items.map(({ id, fields }) => ({
      id,
      scope,
      title: getItemTitle(scope, fields) + (fields.isStopped ? ' (stopped)' : ''),
      summary: getItemSummary(scope, fields),
      texts: formatValues(entries, fields),
    }));
  }
  const values: FieldValues = forms[scope]?.fields ?? {};
  return (values.isNotApplicable ? [] : listAnsweredEntries(entries, values)).map(
    ([key, declaration]) => {
      const texts = formatValues([[key, declaration]], values);
      const summary =
        declaration.type === 'group'
          ? texts.join('; ')
          : formatFieldValue(declaration, values[key]);
      return { id: `${scope}.${key}`, scope, title: declaration.label, summary, texts };
    }
  );
}

function getExcerpt(text: string, terms: string[]): string {
  const words = text.trim().split(/\s+/);
  const matchIndex = words.findIndex((word) => countMatchingTerms(word, terms) > 0);
  const startIndex = Math.max(
    0,
    Math.min(matchIndex - EXCERPT_LEADING_WORD_COUNT, words.length - EXCERPT_WORD_COUNT)
  );
  const endIndex = startIndex + EXCERPT_WORD_COUNT;
  return `${startIndex > 0 ? '…' : ''}${words.slice(startIndex, endIndex).join(' ')}${endIndex < words.length ? '…' : ''}`;
}

/** Finds the items and fields that hold every word of `query`, ignoring case and accents. */
export function searchRecordContent(content: RecordContent, query: string): SearchResult[] {
  const terms = getSearchTerms(query);
  return RECORD_SCOPES.flatMap((scope) => listSearchEntries(content, scope))
    .filter(({ scope, title, texts }) =>
      hasEveryTerm([SCOPE_LABELS[scope], title, ...texts].join(' '), terms)
    )
    .map(({ id, scope, title, summary, texts }) => {
      const bodyTerms = terms.filter((term) => !hasEveryTerm(title, [term]));
      const matchingText = texts.find((text) => countMatchingTerms(text, bodyTerms) > 0);
      return { id, scope, title, excerpt: getExcerpt(matchingText ?? summary, bodyTerms) };
    });
}

export function searchDocuments(documents: VaultDocument[], query: string): VaultDocument[] {
  const terms = getSearchTerms(query);
  return documents.filter(({ title }) => hasEveryTerm(title, terms));
}
