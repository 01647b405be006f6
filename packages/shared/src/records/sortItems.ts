import type { FieldValues } from './fieldDeclarations';
import { CONTACT_FIELDS } from './fields/contactFields';
import type { ListItem } from './recordContent';
import type { ListScope } from './scopes';

const SEVERITY_ORDER = ['severe', 'moderate', 'mild'];
const CONTACT_KIND_ORDER = Object.keys(CONTACT_FIELDS.kind.options);
const CALL_ORDER = Object.keys(CONTACT_FIELDS.callOrder.options);

/** An unanswered `value` ranks last. */
function getRank(order: string[], value: unknown): number {
  const index = order.indexOf(String(value));
  return index === -1 ? order.length : index;
}

function compareFields(scope: ListScope, first: FieldValues, second: FieldValues): number {
  const compareRanks = (key: string, order: string[]): number =>
    getRank(order, first[key]) - getRank(order, second[key]);
  switch (scope) {
    case 'allergies':
      return compareRanks('severity', SEVERITY_ORDER);
    case 'contacts':
      return compareRanks('kind', CONTACT_KIND_ORDER) || compareRanks('callOrder', CALL_ORDER);
    case 'medications':
      return Number(first.isStopped === true) - Number(second.isStopped === true);
    default:
      return 0;
  }
}

/** Puts severe allergies first, contacts in calling order and stopped medications last. */
export function sortItems<Item extends ListItem>(scope: ListScope, items: Item[]): Item[] {
  return [...items].sort((first, second) => compareFields(scope, first.fields, second.fields));
}
