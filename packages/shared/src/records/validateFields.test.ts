import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildId } from '../../test/buildRecordSnapshot';
import { validateFields } from './validateFields';

/** March 1 in Chicago, and already March 2 in Seoul. */
const NOW = new Date('2027-03-01T20:00:00Z');

function getErrors(scope, fields) {
  return validateFields(scope, fields, NOW);
}

function buildTaper(...dateRanges) {
  const taperSteps = dateRanges.map(([startsOn, endsOn]) => ({
    id: buildId(),
    startsOn,
    endsOn,
    dose: '25 mg',
  }));
  return { name: 'Topiramate', kind: 'tapering', taperSteps };
}

describe('validateFields', () => {
  it('reports each required field that is blank', () => {
    const errors = getErrors('medications', { name: '  ' });

    expect(errors).toEqual({ name: 'This needs an answer.', kind: 'Choose one of the options.' });
  });

  it.each(['.25 mg', '2,5 mL', '½ tablet', '50 µg'])('accepts the dose %s', (dose) => {
    expect(getErrors('medications', { name: 'Clobazam', kind: 'scheduled', dose })).toEqual({});
  });

  it.each(['911', '(555) 010-4477 ext. 12', '+44 20 7946 0000'])(
    'accepts the phone %s',
    (phone) => {
      expect(getErrors('contacts', { kind: 'other', name: 'Ruth', phone })).toEqual({});
    }
  );

  it('rejects a phone number with no digits', () => {
    expect(getErrors('behavior', { crisisPhone: 'ask Ruth' })).toEqual({
      crisisPhone: 'Enter a phone number, such as (555) 010-4477.',
    });
  });

  it('reports an error in a group row under its index', () => {
    const errors = getErrors('living', {
      equipment: [{ id: buildId() }, { id: buildId(), reorderOn: '2027-02-30' }],
    });

    expect(errors).toEqual({ 'equipment.1.reorderOn': 'Enter a real date.' });
  });

  it('states the limit for text that is too long', () => {
    expect(getErrors('allergies', { substance: 'a'.repeat(501) })).toEqual({
      substance: 'Use 500 characters or fewer.',
    });
  });

  it('names an undeclared field', () => {
    expect(Object.keys(getErrors('safety', { color: 'red' }))).toEqual(['color']);
  });

  it('never throws on arbitrary JSON values', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (value) => {
        getErrors('medications', { name: value, kind: 'tapering', taperSteps: value });
      }),
      { seed: 1 }
    );
  });
});

describe('taper steps', () => {
  it('accepts consecutive steps, including a one-day step', () => {
    const taper = buildTaper(['2027-03-01', '2027-03-07'], ['2027-03-08', '2027-03-08']);

    expect(getErrors('medications', taper)).toEqual({});
  });

  it.each([
    ['starts on the last day of', '2027-03-07', '2027-03-14'],
    ['comes before', '2027-02-01', '2027-02-07'],
  ])('rejects a step that %s the previous one', (_description, startsOn, endsOn) => {
    const taper = buildTaper(['2027-03-01', '2027-03-07'], [startsOn, endsOn]);

    expect(getErrors('medications', taper)).toEqual({
      'taperSteps.1.startsOn': 'Choose a day after step 1 ends.',
    });
  });

  it('rejects a step that ends before it starts', () => {
    expect(getErrors('medications', buildTaper(['2027-03-07', '2027-03-01']))).toEqual({
      'taperSteps.0.endsOn': 'The last day cannot be before the first day.',
    });
  });

  it('requires at least one step', () => {
    expect(getErrors('medications', buildTaper())).toEqual({
      taperSteps: 'Add at least one taper step.',
    });
  });

  it('ignores incomplete steps once the medication is not tapering', () => {
    expect(getErrors('medications', { ...buildTaper([null, null]), kind: 'scheduled' })).toEqual(
      {}
    );
  });
});

describe('the date of a past event', () => {
  const identity = { name: 'Daniel', dob: '2027-03-02' };

  it('rejects a birth date that is tomorrow in the time zone of the record', () => {
    expect(getErrors('identity', { ...identity, timeZone: 'America/Chicago' })).toEqual({
      dob: 'Choose today or an earlier date.',
    });
  });

  it('accepts a birth date that is today in the time zone of the record', () => {
    expect(getErrors('identity', { ...identity, timeZone: 'Asia/Seoul' })).toEqual({});
  });

  it('rejects a future stop date, which would hide a medication that is still given', () => {
    const fields = {
      name: 'Clobazam',
      kind: 'scheduled',
      isStopped: true,
      stoppedOn: '2027-03-08',
    };

    expect(getErrors('medications', fields)).toEqual({
      stoppedOn: 'Choose today or an earlier date.',
    });
  });
});
