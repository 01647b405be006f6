import { RECORD_SCOPES } from '@kinrelay/shared/records/scopes';
import {
  buildForm,
  buildList,
  buildMemberPermissions,
  buildPermissions,
  buildRecordSnapshot,
} from '@kinrelay/shared/test/buildRecordSnapshot';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../../test/formActions';
import { setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setUpDevice } from '../../../../test/setUpDevice';
import { RecordOverviewScreen } from './RecordOverviewScreen';

setUpDevice();

const LANDMARK_TEXTS = [
  'Readiness checklist',
  'Vault',
  'Hand-off',
  'Medications',
  'Diet and nutrition',
  'Letter of intent',
  'Emergency sheet',
];

function renderOverview(overrides = {}) {
  const record = buildRecordSnapshot(overrides);
  setCachedRecords(record);
  return {
    record,
    ...renderScreen(<RecordOverviewScreen route={{ params: { recordId: record.id } }} />),
  };
}

describe('the owner', () => {
  it.each([
    ['Continue setup', 'IntakeWizard'],
    ['Search this record', 'RecordSearch'],
    ['Successor, not done', 'Circle'],
    [/^Vault/, 'Vault'],
    [/^Review the essentials/, 'EssentialsReview'],
  ])('follows %s to %s', async (buttonName, routeName) => {
    const { navigation, record } = renderOverview();

    await pressControl('button', buttonName);

    expect(navigation.navigate).toHaveBeenCalledWith(routeName, { recordId: record.id });
  });

  it('sees a tick for a completed checklist entry', () => {
    renderOverview({ lists: { contacts: buildList({ kind: 'pharmacy', name: 'Kedzie' }) } });

    expect(screen.getByLabelText('Pharmacy, done')).toBeOnTheScreen();
  });

  it('follows a warning to the part that resolves it', async () => {
    const { navigation, record } = renderOverview();

    await pressControl('button', /^Rescue plans are not answered/);

    expect(navigation.navigate).toHaveBeenCalledWith('RecordScope', {
      recordId: record.id,
      scope: 'protocols',
    });
  });

  it.each([
    ['Not answered yet', {}],
    ['Started', { trustStatus: 'none' }],
    ['Complete', { trustStatus: 'none', hasAbleAccount: false }],
    ['Does not apply', { isNotApplicable: true }],
  ])('sees a section marked "%s"', (expectedMark, fields) => {
    renderOverview({ forms: { trust: buildForm(fields) } });

    expect(screen.getByLabelText(`Special Needs Trust, ${expectedMark}`)).toBeOnTheScreen();
  });

  it('is not offered the wizard on a lapsed plan', () => {
    renderOverview({ permissions: buildPermissions({ isPlanLapsed: true }) });

    expect(screen.queryByText('Continue setup')).toBeNull();
  });
});

describe('a member', () => {
  const releasedGrants = [...RECORD_SCOPES.map((scope) => `${scope}:read`), 'emergencySheet'];

  it.each([
    [
      'contributor',
      { role: 'contributor', grants: ['diet:write'] },
      ['Vault', 'Diet and nutrition', 'Emergency sheet'],
    ],
    ['viewer', { grants: ['medications:read'] }, ['Vault', 'Medications', 'Emergency sheet']],
    ['successor before release', { role: 'successor' }, []],
    [
      'successor with the sheet',
      { role: 'successor', grants: ['emergencySheet'] },
      ['Emergency sheet'],
    ],
    [
      'released successor',
      { role: 'successor', isReleased: true, grants: releasedGrants },
      ['Vault', 'Medications', 'Diet and nutrition', 'Letter of intent', 'Emergency sheet'],
    ],
  ])('who is a %s sees only what is granted', (_description, permissions, expectedTexts) => {
    renderOverview({ permissions: buildMemberPermissions(permissions) });

    expect(LANDMARK_TEXTS.filter((text) => screen.queryByText(text))).toEqual(expectedTexts);
  });
});
