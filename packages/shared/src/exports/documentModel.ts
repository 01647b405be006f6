import { z } from 'zod';
import type { RecordSnapshot } from '../records/recordSchemas';
import { RECORD_SCOPES } from '../records/scopes';

const DOCUMENT_SECTION_KEYS = [
  ...RECORD_SCOPES,
  'message',
  'tasks',
  'restrictions',
  'deadlines',
  'documents',
] as const;

const phraseSchema = z.object({
  label: z.string().optional(),
  text: z.string(),
  /** `missing` marks text that stands in for an answer, such as "Not answered yet". */
  emphasis: z.enum(['strong', 'urgent', 'missing']).optional(),
  /** Only screens mark it, because paper is read on later days. */
  isToday: z.boolean().optional(),
  /** Set when `text` is a phone number: the name for its call button. */
  calleeName: z.string().optional(),
});
export type Phrase = z.infer<typeof phraseSchema>;

const documentBlockSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('subheading'), text: z.string() }),
  phraseSchema.extend({ type: z.literal('paragraph') }),
  phraseSchema.extend({ type: z.literal('fact'), label: z.string() }),
  z.object({ type: z.literal('steps'), label: z.string(), steps: z.array(z.string()) }),
  // Paper joins the phrases of a line. A screen is narrower and stacks them.
  z.object({ type: z.literal('entry'), title: z.string(), lines: z.array(z.array(phraseSchema)) }),
]);
export type DocumentBlock = z.infer<typeof documentBlockSchema>;

export const documentSectionSchema = z.object({
  /** Unique within a document. */
  key: z.enum(DOCUMENT_SECTION_KEYS),
  title: z.string(),
  isUrgent: z.boolean().optional(),
  blocks: z.array(documentBlockSchema),
});
export type DocumentSection = z.infer<typeof documentSectionSchema>;

/** Text and structure with no layout. The phone and the PDF renderer both draw it. */
export interface CareDocument {
  title: string;
  personName: string;
  birthDate: Phrase;
  /** Shown under the name, after `birthDate`. */
  identityPhrases: Phrase[];
  /** The formatted date, in the record's time zone, on which the document was built. */
  dateText: string;
  reviewText: string;
  disclaimer: string;
  sections: DocumentSection[];
}

/** What a section is built from. `permissions` tells "not shared" from "not answered". */
export type SectionSource = Pick<RecordSnapshot, 'forms' | 'lists' | 'permissions'>;

export type DocumentSource = SectionSource &
  Pick<RecordSnapshot, 'id' | 'name' | 'timeZone' | 'ownerName' | 'photoDocId' | 'reviewedAt'>;
