import { buildRecordSnapshot } from '@kinrelay/shared/test/buildRecordSnapshot';
import { buildDocument } from '@kinrelay/shared/test/documentBuilders';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderScreen';
import { setUpDevice } from '../../../../test/setUpDevice';
import { LinkedDocuments } from './LinkedDocuments';

const RECORD = buildRecordSnapshot({
  documents: [buildDocument({ title: 'Swallow study', sectionKey: 'diet' }), buildDocument()],
});

setUpDevice();

it('lists only the documents linked to its scope', () => {
  renderScreen(<LinkedDocuments record={RECORD} scope="diet" />);

  expect(screen.getByText('Swallow study')).toBeVisible();
  expect(screen.queryByText('Neurology report')).toBeNull();
});

it('adds a document to its scope', () => {
  const { navigation } = renderScreen(<LinkedDocuments record={RECORD} scope="diet" />);

  fireEvent.press(screen.getByRole('button', { name: 'Add a document' }));

  expect(navigation.navigate).toHaveBeenCalledWith('AddDocuments', {
    recordId: RECORD.id,
    scope: 'diet',
  });
});
