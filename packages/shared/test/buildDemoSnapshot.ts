import { buildDemoRecord } from '../dev/demoRecord';
import { buildForm, buildList, buildRecordSnapshot } from './buildRecordSnapshot';

function mapValues(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));
}

/** Builds the demo record as its owner sees it on March 1, 2027. */
export function buildDemoSnapshot({ forms = {}, lists = {}, ...overrides } = {}) {
  const demoRecord = buildDemoRecord('2027-03-01');
  return buildRecordSnapshot({
    forms: { ...mapValues(demoRecord.forms, buildForm), ...forms },
    lists: { ...mapValues(demoRecord.lists, (items) => buildList(...items)), ...lists },
    ...overrides,
  });
}
