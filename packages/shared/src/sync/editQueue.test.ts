import { describe, expect, it } from 'vitest';
import { buildId, buildList, buildRecordSnapshot } from '../../test/buildRecordSnapshot';
import { redactInaccessibleEdits } from './accessLoss';
import { appendEdit } from './appendEdit';
import { applyPendingEdits } from './applyPendingEdits';
import { getRetryDelayMs, replayEditQueue } from './replayEditQueue';

const SNAPSHOT = buildRecordSnapshot({
  revision: 4,
  lists: { medications: buildList({ name: 'Lamotrigine', dose: '100 mg' }, { name: 'Clobazam' }) },
});
const [FIRST_ITEM, SECOND_ITEM] = SNAPSHOT.lists.medications.items;
const SERVER_ERROR = { statusCode: 500, code: 'internal_error', details: {} };

function buildEntry(edit, status = { state: 'unsent' }) {
  return { id: buildId(), recordId: SNAPSHOT.id, edit, status };
}

function buildDoseEntry(status, item = FIRST_ITEM) {
  const changes = { baseFields: { dose: '100 mg' }, fields: { dose: '125 mg' } };
  return buildEntry(
    { type: 'updateItem', scope: 'medications', itemId: item.id, ...changes },
    status
  );
}

function buildIdentityEntry(baseFields, fields, status) {
  return buildEntry({ type: 'updateForm', scope: 'identity', baseFields, fields }, status);
}

describe('applyPendingEdits', () => {
  it.each([
    [{ state: 'unsent' }, '125 mg'],
    [{ state: 'acknowledged', revision: 5 }, '125 mg'],
    [{ state: 'acknowledged', revision: 4 }, '100 mg'],
    [{ state: 'conflicted' }, '100 mg'],
    [{ state: 'refused' }, '100 mg'],
  ])('shows an edit with status %j on revision 4 as %s', (status, expectedDose) => {
    const record = applyPendingEdits(SNAPSHOT, [buildDoseEntry(status)]);

    expect(record.lists.medications.items[0].fields.dose).toBe(expectedDose);
  });

  it('does not duplicate a queued item that the snapshot already holds', () => {
    const edit = { type: 'createItem', scope: 'medications', itemId: FIRST_ITEM.id, fields: {} };

    const record = applyPendingEdits(SNAPSHOT, [buildEntry(edit)]);

    expect(record.lists.medications.items.map(({ fields }) => fields.name)).toEqual([
      'Lamotrigine',
      'Clobazam',
    ]);
  });

  it('does not show a queued "None known" over a current medication', () => {
    const edit = { type: 'setNoneKnown', scope: 'medications', isNoneKnown: true };

    const record = applyPendingEdits(SNAPSHOT, [buildEntry(edit)]);

    expect(record.lists.medications.isNoneKnown).toBe(false);
  });

  it('renames the record with its identity form', () => {
    const entry = buildIdentityEntry({ name: 'Daniel Alvarez' }, { name: 'Dani Alvarez' });

    expect(applyPendingEdits(SNAPSHOT, [entry]).name).toBe('Dani Alvarez');
  });

  it('reads each edit as often among 1,000 edits as among 10', () => {
    function countReadsPerEdit(editCount) {
      let readCount = 0;
      const readCounter = {
        get: (edit, key) => {
          readCount += 1;
          return edit[key];
        },
      };
      const entries = Array.from({ length: editCount }, () => {
        const edit = { type: 'createItem', scope: 'medications', itemId: buildId(), fields: {} };
        return buildEntry(new Proxy(edit, readCounter));
      });
      applyPendingEdits(SNAPSHOT, entries);
      return readCount / editCount;
    }

    expect(countReadsPerEdit(1000)).toBe(countReadsPerEdit(10));
  });
});

describe('appendEdit', () => {
  const laterEntry = buildIdentityEntry({ diagnosis: 'Dra' }, { diagnosis: 'Dravet' });

  it.each(['unsent', 'conflicted'])('continues a form save that is %s', (state) => {
    const earlierEntry = buildIdentityEntry({}, { diagnosis: 'Dra' }, { state });

    const entries = appendEdit([earlierEntry], laterEntry);

    expect(entries).toMatchObject([
      {
        id: laterEntry.id,
        edit: { baseFields: { diagnosis: null }, fields: { diagnosis: 'Dravet' } },
      },
    ]);
  });

  it('leaves a save that the server may have applied', () => {
    const earlierEntry = buildIdentityEntry({}, { diagnosis: 'Dra' }, { state: 'sending' });

    expect(appendEdit([earlierEntry], laterEntry)).toEqual([earlierEntry, laterEntry]);
  });

  it('leaves a conflicted save of another field', () => {
    const earlierEntry = buildIdentityEntry({}, { weight: '60 kg' }, { state: 'conflicted' });

    expect(appendEdit([earlierEntry], laterEntry)).toEqual([earlierEntry, laterEntry]);
  });
});

describe('replayEditQueue', () => {
  /** The first request gets `firstResult`, and every other one succeeds. */
  async function replayEntries(initialEntries, firstResult = { revision: 5 }) {
    const result = { entries: initialEntries, sentKeys: [], saveCount: 0 };
    await replayEditQueue({
      getEntries: () => result.entries,
      saveEntries: async (entries) =>
        Object.assign(result, { entries, saveCount: result.saveCount + 1 }),
      canSend: () => true,
      sendRequest: async (_request, key) =>
        result.sentKeys.push(key) === 1 ? firstResult : { revision: 5 },
    });
    return result;
  }

  it.each([1000, 10_000])('sends %i edits in order with 11 writes of the queue', async (length) => {
    const entries = Array.from({ length }, () => buildDoseEntry());

    const { sentKeys, saveCount } = await replayEntries(entries);

    expect(sentKeys).toEqual(entries.map((entry) => entry.id));
    expect(saveCount).toBe(11);
  });

  it.each([
    [0, 'network_unreachable', 'sending'],
    [400, 'validation_failed', 'refused'],
    [401, 'session_invalid', 'sending'],
    [402, 'plan_lapsed', 'refused'],
    [403, 'access_denied', 'refused'],
    [403, 'mfa_enrolment_required', 'sending'],
    [403, 'service_unavailable', 'sending'],
    [409, 'edit_conflict', 'conflicted'],
    [429, 'rate_limited', 'sending'],
    [500, 'internal_error', 'sending'],
  ])('after %i %s the edit is %s', async (statusCode, code, expectedState) => {
    const { entries } = await replayEntries([buildDoseEntry()], { statusCode, code, details: {} });

    expect(entries[0].status.state).toBe(expectedState);
  });

  it('sends nothing after the first failure of an edit', async () => {
    const entries = [buildDoseEntry(), buildDoseEntry(undefined, SECOND_ITEM)];

    const { sentKeys } = await replayEntries(entries, SERVER_ERROR);

    expect(sentKeys).toEqual([entries[0].id]);
  });

  it('sends only the edits of other items after the third failure of an edit', async () => {
    const failingEntry = buildDoseEntry({ state: 'sending', failureCount: 2 });
    const noneKnownEntry = buildEntry({ type: 'setNoneKnown', scope: 'medications' });
    const unrelatedEntry = buildDoseEntry(undefined, SECOND_ITEM);

    const { sentKeys } = await replayEntries(
      [failingEntry, buildDoseEntry(), unrelatedEntry, noneKnownEntry],
      SERVER_ERROR
    );

    expect(sentKeys).toEqual([failingEntry.id, unrelatedEntry.id]);
  });

  it('doubles the retry delay up to one minute', () => {
    expect([1, 2, 3, 10].map(getRetryDelayMs)).toEqual([2000, 4000, 8000, 60_000]);
  });
});

describe('redactInaccessibleEdits', () => {
  it('keeps only the text that the user typed', () => {
    const row = { id: 'row', localTime: '7 AM', activity: 'Breakfast' };
    const entry = buildEntry({
      type: 'updateForm',
      scope: 'routines',
      baseFields: { dailySteps: [row] },
      fields: { dailySteps: [{ ...row, activity: 'Shower' }] },
    });

    const [{ edit }] = redactInaccessibleEdits([entry], SNAPSHOT.id, null);

    expect(edit).toEqual({
      type: 'updateForm',
      scope: 'routines',
      baseFields: {},
      fields: { dailySteps: [{ id: 'row', activity: 'Shower' }] },
    });
  });
});
