import {
  buildId,
  buildMemberPermissions,
  buildPermissions,
  buildRecordSnapshot,
} from '@kinrelay/shared/test/buildRecordSnapshot';
import { act, render } from '@testing-library/react-native';
import { waitForPendingWrites } from '@/services/encryptedStorage/encryptedStorage';
import { removeCachedRecord } from '@/store/recordCache';
import { useRecordCacheStore } from '@/store/useRecordCacheStore';
import { listQueuedEdits, setCachedRecords } from '../../../../test/recordFixtures';
import { setUpDevice } from '../../../../test/setUpDevice';
import { getDraft, saveDraft } from '../store/useDraftStore';
import { RecordRuntime } from './RecordRuntime';

setUpDevice();

const RECORD = buildRecordSnapshot();
const FORM_DRAFT = {
  target: { recordId: RECORD.id, scope: 'safety', itemId: null },
  fields: { notes: 'Runs to water' },
};
const ITEM_DRAFT = {
  target: { recordId: RECORD.id, scope: 'allergies', itemId: buildId() },
  fields: { substance: 'Latex' },
};

async function startWithDraft(draft, overrides = {}) {
  setCachedRecords({ ...RECORD, ...overrides });
  saveDraft({ ...draft, baseFields: {}, errors: {} });
  render(<RecordRuntime />);
  await act(waitForPendingWrites);
}

describe('RecordRuntime', () => {
  it('publishes a form draft that a kill interrupted', async () => {
    await startWithDraft(FORM_DRAFT);

    expect(listQueuedEdits()).toMatchObject([
      { scope: 'safety', fields: { notes: 'Runs to water' } },
    ]);
  });

  it('does not publish the draft of a list item', async () => {
    await startWithDraft(ITEM_DRAFT);

    expect(listQueuedEdits()).toEqual([]);
  });

  it('keeps a draft while the plan is lapsed', async () => {
    await startWithDraft(FORM_DRAFT, { permissions: buildPermissions({ isPlanLapsed: true }) });

    expect(getDraft(FORM_DRAFT.target).fields).toEqual({ notes: 'Runs to water' });
  });

  it('keeps a draft while its record is indexed but not loaded', async () => {
    await startWithDraft(ITEM_DRAFT);

    act(() => useRecordCacheStore.setState({ snapshots: [] }));

    expect(getDraft(ITEM_DRAFT.target).fields).toEqual({ substance: 'Latex' });
  });

  it('deletes a draft when access to its record ends', async () => {
    await startWithDraft(ITEM_DRAFT);

    await act(() => removeCachedRecord(RECORD.id));

    expect(getDraft(ITEM_DRAFT.target).fields).toEqual({});
  });

  it('deletes a draft whose scope is no longer granted', async () => {
    await startWithDraft(ITEM_DRAFT, {
      permissions: buildMemberPermissions({ grants: ['diet:write'] }),
    });

    expect(getDraft(ITEM_DRAFT.target).fields).toEqual({});
  });
});
