import { buildRecordSnapshot } from '@kinrelay/shared/test/buildRecordSnapshot';
import { screen } from '@testing-library/react-native';
import { enqueueEdit } from '@/store/enqueueEdit';
import { setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setSignedInUser } from '../../../../test/sessionFixtures';
import { setUpDevice } from '../../../../test/setUpDevice';
import { SyncedItemRow } from './SyncedItemRow';

setUpDevice();

it('includes the sync state in the label of a pressable row', async () => {
  const record = buildRecordSnapshot();
  setSignedInUser();
  setCachedRecords(record);
  await enqueueEdit(record.id, { type: 'setNoneKnown', scope: 'allergies', isNoneKnown: true });

  renderScreen(
    <SyncedItemRow recordId={record.id} itemKey="allergies" title="Allergies" onPress={jest.fn()} />
  );

  expect(screen.getByLabelText('Allergies, Pending sync')).toBeOnTheScreen();
});
