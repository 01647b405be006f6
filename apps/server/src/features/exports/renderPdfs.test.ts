import { DEMO_STAFF_PLAN } from '@kinrelay/shared/dev/demoStaffPlan';
import { buildDemoSnapshot } from '@kinrelay/shared/test/buildDemoSnapshot';
import {
  buildForm,
  buildList,
  buildRecordSnapshot,
} from '@kinrelay/shared/test/buildRecordSnapshot';
import { buildMarkedSnapshot, CIPHERTEXT } from '@kinrelay/shared/test/exportBuilders';
import { getDocumentProxy } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { extractPdfPages } from '../../../test/exportFixtures';
import { renderEmergencySheetPdf, renderLetterPdf, renderStaffPlanPdf } from './renderPdfs';

const dependencies = { clock: { now: () => new Date('2027-03-02T03:00:00Z') } };

const renderSheet = (record) => renderEmergencySheetPdf(dependencies, record);
const renderLetter = (record) => renderLetterPdf(dependencies, record);
const renderStaffPlan = (record) => renderStaffPlanPdf(dependencies, record, DEMO_STAFF_PLAN);

async function extractPdfText(content) {
  return (await extractPdfPages(content)).join(' ');
}

async function getFirstPage(content) {
  const pdf = await getDocumentProxy(new Uint8Array(content));
  return pdf.getPage(1);
}

function renderDiagnosis(diagnosis) {
  return renderSheet(buildRecordSnapshot({ forms: { identity: buildForm({ diagnosis }) } }));
}

function buildFortyMedicationRecord() {
  const medications = Array.from({ length: 40 }, (_, index) => ({
    name: `Medication${index + 10}`,
    kind: 'as_needed',
    dose: `${index + 10} mg`,
  }));
  return buildRecordSnapshot({ lists: { medications: buildList(...medications) } });
}

describe.each([
  ['emergency sheet', renderSheet],
  ['letter of intent', renderLetter],
  ['staff plan', renderStaffPlan],
])('%s', (_title, renderPdf) => {
  it('prints each of 40 medications beside its dose', async () => {
    const text = await extractPdfText(await renderPdf(buildFortyMedicationRecord()));

    expect(new Set(text.match(/Medication(\d+) \1 mg/g)).size).toBe(40);
  });

  it.each(['Seizure ≥ 5 min', '½ tablet', 'Nguyễn'])('prints "%s"', async (instructions) => {
    const medications = buildList({ name: 'Diazepam', kind: 'rescue', instructions });

    const content = await renderPdf(buildRecordSnapshot({ lists: { medications } }));

    expect(await extractPdfText(content)).toContain(instructions);
  });

  it('prints no sensitive value', async () => {
    const text = await extractPdfText(await renderPdf(buildMarkedSnapshot()));

    expect(text.replaceAll(' ', '')).not.toContain(CIPHERTEXT);
  });

  it('is tagged', async () => {
    const page = await getFirstPage(await renderPdf(buildRecordSnapshot()));

    const [root] = (await page.getStructTree()).children;

    expect([root.role, root.children[0].role]).toEqual(['Document', 'H1']);
  });
});

describe('text', () => {
  it.each([
    '50 µg',
    'Ελληνικά',
    'Русский',
    '癫痫发作',
    'てんかん',
    '발작',
    'समय',
    'ยา',
    'שלום',
    'دواء',
    '💊',
  ])('prints %s', async (text) => {
    const extractedText = await extractPdfText(await renderDiagnosis(text));

    expect(extractedText.normalize('NFKC')).toContain(text.normalize('NFKC'));
  });

  it.each(['খিঁচুনি ওষুধ স্বাস্থ্য', 'દવા સ્વાસ્થ્ય', 'வலிப்பு மருந்து', 'መድሃኒት'])(
    'has a font for %s',
    async (text) => {
      expect(await extractPdfText(await renderDiagnosis(text))).not.toContain('[U+');
    }
  );

  it('prints the code point of a character that no font has', async () => {
    expect(await extractPdfText(await renderDiagnosis('a 𒀀 b'))).toContain('a [U+12000] b');
  });

  it('prints every word of a text that is longer than a page', async () => {
    const text = await extractPdfText(await renderDiagnosis('epilepsy '.repeat(2200)));

    expect(text.match(/epilepsy/g)).toHaveLength(2200);
  });

  it('wraps a word that is wider than the page', async () => {
    const text = await extractPdfText(await renderDiagnosis('Z'.repeat(500)));

    expect(text.match(/Z/g)).toHaveLength(500);
  });
});

describe('pages', () => {
  it('fits the emergency sheet of the demo record on two pages', async () => {
    expect(await extractPdfPages(await renderSheet(buildDemoSnapshot()))).toHaveLength(2);
  });

  it('ends every page with the person, the dates, the page count and the disclaimer', async () => {
    const record = buildDemoSnapshot({ reviewedAt: '2027-02-01T18:00:00.000Z' });

    const pages = await extractPdfPages(await renderSheet(record));

    expect(pages.map((page) => page.slice(page.lastIndexOf('Daniel Alvarez')))).toEqual(
      [1, 2].map(
        (pageNumber) =>
          'Daniel Alvarez · Born: November 6, 2004 (age 22) ' +
          'Printed from Kinrelay on March 1, 2027 · Last reviewed February 1, 2027 ' +
          `Page ${pageNumber} of 2 Written by the family. Not a medical order.`
      )
    );
  });

  it('repeats the heading and the kind of medication when a list continues', async () => {
    const pages = await extractPdfPages(await renderSheet(buildFortyMedicationRecord()));

    expect(pages[1]).toMatch(/^Medications \(continued\) Only as needed/);
  });

  it('gives the page of a section in the contents of the letter', async () => {
    const pages = await extractPdfPages(await renderLetter(buildDemoSnapshot()));

    const [, pageNumber] = /Special Needs Trust (\d+)/.exec(pages[0]);

    expect(pages[pageNumber - 1]).toContain('Special Needs Trust Is there a special needs trust?');
  });
});
