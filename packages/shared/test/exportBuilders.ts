import { isFieldApplicable } from '../src/records/fieldDeclarations';
import { getScopeFields } from '../src/records/scopeFields';
import { FORM_SCOPES, LIST_SCOPES } from '../src/records/scopes';
import { buildForm, buildId, buildList, buildRecordSnapshot } from './buildRecordSnapshot';

export const CIPHERTEXT = 'v1.1.SensitiveCiphertextValue0000';

function buildMarkedValue(declaration, path) {
  if (declaration.isSensitive) {
    return CIPHERTEXT;
  }
  switch (declaration.type) {
    case 'group':
      return [{ id: buildId(), ...buildMarkedFields(declaration.fields, path) }];
    case 'enum':
      return Object.keys(declaration.options)[0];
    case 'boolean':
      return false;
    case 'date':
      return '2027-03-01';
    case 'timeZone':
      return 'America/Chicago';
    default:
      return `<${path}>`;
  }
}

function buildMarkedFields(declarations, path) {
  return Object.fromEntries(
    Object.entries(declarations).map(([key, declaration]) => [
      key,
      buildMarkedValue(declaration, `${path}.${key}`),
    ])
  );
}

function buildMarkedList(scope) {
  const declarations = getScopeFields(scope);
  const items = Object.keys(declarations.kind?.options ?? { item: '' }).map((kind) => {
    const applicableEntries = Object.entries(declarations).filter(([, declaration]) =>
      isFieldApplicable(declaration, { kind })
    );
    return {
      ...buildMarkedFields(Object.fromEntries(applicableEntries), `${scope}.${kind}`),
      kind,
    };
  });
  return buildList(...items);
}

/** Answers every declared field. Each text is a marker of its path, such as `<safety.notes>`. */
export function buildMarkedSnapshot() {
  return buildRecordSnapshot({
    name: '<identity.name>',
    forms: Object.fromEntries(
      FORM_SCOPES.map((scope) => [
        scope,
        buildForm(buildMarkedFields(getScopeFields(scope), scope)),
      ])
    ),
    lists: Object.fromEntries(LIST_SCOPES.map((scope) => [scope, buildMarkedList(scope)])),
  });
}

/** Lists the distinct markers of `buildMarkedSnapshot` that occur anywhere in `value`. */
export function listMarkers(value) {
  return [...new Set(JSON.stringify(value).match(/<[\w.]+>/g))].sort();
}

export function findSection(document, key) {
  return document.sections.find((section) => section.key === key);
}

/** Lists the titles and texts of `section` in reading order, without labels. */
export function listSectionTexts(section) {
  return section.blocks.flatMap((block) => {
    if (block.type === 'entry') {
      return [block.title, ...block.lines.flat().map((phrase) => phrase.text)];
    }
    return block.steps ?? block.text;
  });
}
