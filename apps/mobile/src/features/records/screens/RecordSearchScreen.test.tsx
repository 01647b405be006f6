import { buildDemoSnapshot } from '@kinrelay/shared/test/buildDemoSnapshot';
import { buildId } from '@kinrelay/shared/test/buildRecordSnapshot';
import { screen } from '@testing-library/react-native';
import { pressControl, typeText } from '../../../../test/formActions';
import { setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setUpDevice } from '../../../../test/setUpDevice';
import { RecordSearchScreen } from './RecordSearchScreen';

setUpDevice();

const DOCUMENT = { id: buildId(), title: 'Evaluación 2026' };
const RECORD = buildDemoSnapshot({ documents: [DOCUMENT] });

function renderSearch(query) {
  setCachedRecords(RECORD);
  const view = renderScreen(<RecordSearchScreen route={{ params: { recordId: RECORD.id } }} />);
  typeText('Search Daniel Alvarez’s record', query);
  return view;
}

describe('RecordSearchScreen', () => {
  it('opens the part that holds a match', async () => {
    const { navigation } = renderSearch('PENICILLIN');

    await pressControl('button', /^Penicillin/);

    expect(navigation.navigate).toHaveBeenCalledWith('RecordScope', {
      recordId: RECORD.id,
      scope: 'allergies',
    });
  });

  it('opens a document that matches by title', async () => {
    const { navigation } = renderSearch('evaluacion');

    await pressControl('button', 'Evaluación 2026');

    expect(navigation.navigate).toHaveBeenCalledWith('DocumentPreview', {
      recordId: RECORD.id,
      documentId: DOCUMENT.id,
    });
  });

  it('says when nothing matches', () => {
    renderSearch('zebra');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });
});
