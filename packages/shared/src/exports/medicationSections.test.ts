import { describe, expect, it } from 'vitest';
import { buildId, buildList, buildRecordSnapshot } from '../../test/buildRecordSnapshot';
import { listSectionTexts } from '../../test/exportBuilders';
import { buildMedicationsSection, buildTodaysMedicationsSection } from './medicationSections';

const TAPER = {
  name: 'Topiramate',
  kind: 'tapering',
  taperSteps: [
    { id: buildId(), startsOn: '2027-03-10', endsOn: '2027-03-16', dose: '25 mg' },
    { id: buildId(), startsOn: '2027-03-01', endsOn: '2027-03-07', dose: '50 mg' },
  ],
};

function listTexts(buildSection, medication, today = '2027-03-01') {
  const record = buildRecordSnapshot({ lists: { medications: buildList(medication) } });
  return listSectionTexts(buildSection(record, today));
}

function filterDoseTexts(texts) {
  return texts.filter((text) => / mg|is listed/.test(text));
}

describe('buildMedicationsSection', () => {
  it.each(['.25 mg', '2,5 mL', '½ tablet', '50 µg'])('shows the dose %s as typed', (dose) => {
    expect(
      listTexts(buildMedicationsSection, { name: 'Clonidine', kind: 'scheduled', dose })
    ).toContain(dose);
  });

  it('lists every taper step in date order', () => {
    expect(filterDoseTexts(listTexts(buildMedicationsSection, TAPER))).toEqual(['50 mg', '25 mg']);
  });

  it('omits the fixed dose that a medication had before its taper', () => {
    expect(listTexts(buildMedicationsSection, { ...TAPER, dose: '100 mg' })).not.toContain(
      '100 mg'
    );
  });

  it('omits a stopped medication', () => {
    expect(listTexts(buildMedicationsSection, { ...TAPER, isStopped: true })).not.toContain(
      'Topiramate'
    );
  });

  it('marks each missing limit of an as-needed medication', () => {
    const texts = listTexts(buildMedicationsSection, {
      name: 'Ibuprofen',
      kind: 'as_needed',
      dose: '200 mg',
    });

    expect(texts.filter((text) => text === 'Not answered yet')).toHaveLength(3);
  });
});

describe('buildTodaysMedicationsSection', () => {
  it.each([
    ['2027-02-28', 'No dose is listed for February 28, 2027.'],
    ['2027-03-01', '50 mg'],
    ['2027-03-07', '50 mg'],
    ['2027-03-08', 'No dose is listed for March 8, 2027.'],
    ['2027-03-10', '25 mg'],
    ['2027-03-17', 'No dose is listed for March 17, 2027.'],
  ])('shows the taper on %s as "%s"', (today, expectedText) => {
    const texts = listTexts(buildTodaysMedicationsSection, TAPER, today);

    expect(filterDoseTexts(texts)).toEqual([expectedText]);
  });

  it('shows both doses with a warning when taper steps overlap', () => {
    const overlappingStep = {
      id: buildId(),
      startsOn: '2027-03-07',
      endsOn: '2027-03-09',
      dose: '40 mg',
    };
    const taper = { ...TAPER, taperSteps: [...TAPER.taperSteps, overlappingStep] };

    const texts = listTexts(buildTodaysMedicationsSection, taper, '2027-03-07');

    expect(filterDoseTexts(texts)).toEqual([
      'More than one dose is listed for March 7, 2027.',
      '50 mg',
      '40 mg',
    ]);
  });
});
