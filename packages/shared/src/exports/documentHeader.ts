import moment from 'moment';
import { formatDate, getCalendarDate } from '../common/dates';
import { canReadField } from '../members/filterRecordContent';
import { IDENTITY_FIELDS } from '../records/fields/identityFields';
import { NOT_SHARED_TEXT } from '../records/formatFields';
import type { CareDocument, DocumentSource, Phrase } from './documentModel';
import { buildPhrase, buildUnansweredPhrase } from './blockBuilders';

/** The identity fields that the header shows. */
export const HEADER_FIELD_KEYS = ['name', 'preferredName', 'dob', 'weight', 'weighedOn'];

function buildBirthDate({ forms, permissions }: DocumentSource, today: string): Phrase {
  const label = 'Born';
  const dob = forms.identity?.fields.dob;
  if (dob) {
    const ageYears = moment.utc(today).diff(moment.utc(dob), 'years');
    return { label, text: `${formatDate(dob)} (age ${ageYears})`, emphasis: 'strong' };
  }
  return canReadField(permissions, 'identity', IDENTITY_FIELDS.dob)
    ? buildUnansweredPhrase(label)
    : { label, text: NOT_SHARED_TEXT, emphasis: 'missing' };
}

function formatReviewDate({ reviewedAt, timeZone }: DocumentSource): string {
  return reviewedAt
    ? `Last reviewed ${formatDate(getCalendarDate(new Date(reviewedAt), timeZone))}`
    : 'Not reviewed yet';
}

/** Returns the name that running text calls the person by. */
export function getFamiliarName({ forms, name }: DocumentSource): string {
  return forms.identity?.fields.preferredName?.trim() || name;
}

export function buildDocumentHeader(
  source: DocumentSource,
  today: string
): Omit<CareDocument, 'title' | 'sections'> {
  const { preferredName, weight, weighedOn } = source.forms.identity?.fields ?? {};
  const identityPhrases = [
    buildPhrase(weight, { label: 'Weight', emphasis: 'strong' }),
    buildPhrase(weighedOn && formatDate(weighedOn), { label: 'Weighed' }),
    buildPhrase(preferredName, { label: 'Goes by' }),
  ];
  return {
    personName: source.name,
    birthDate: buildBirthDate(source, today),
    identityPhrases: identityPhrases.filter((phrase) => phrase !== null),
    dateText: formatDate(today),
    reviewText: formatReviewDate(source),
    disclaimer: 'Written by the family. Not a medical order.',
  };
}
