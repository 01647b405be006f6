import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schemas';
import type { FieldValues } from './fieldDeclarations';
import type { ScopeValues } from './scopeFields';
import { FORM_SCOPES, LIST_SCOPES, type FormScope, type ListScope } from './scopes';

export interface RecordItem<Values = FieldValues> {
  fields: Values;
  updatedAt: string;
  /** `null` once the author's account is deleted. */
  updatedByName: string | null;
}

export interface ListItem<Values = FieldValues> extends RecordItem<Values> {
  id: string;
}

/** An empty list is "None known" when `isNoneKnown` is set, and "Not answered yet" otherwise. */
export interface ItemList<Values = FieldValues> {
  items: ListItem<Values>[];
  isNoneKnown: boolean;
}

/** A form is missing when it was never saved or is not shared; `canReadScope` tells which. */
export type RecordForms = { [Scope in FormScope]?: RecordItem<ScopeValues<Scope>> };

/** A list is missing only when it is not shared with the reader. */
export type RecordLists = { [Scope in ListScope]?: ItemList<ScopeValues<Scope>> };

export interface RecordContent {
  forms: RecordForms;
  lists: RecordLists;
}

const recordItemSchema = z.object({
  fields: z.record(z.string(), z.unknown()),
  updatedAt: timestampSchema,
  updatedByName: z.string().nullable(),
});

const itemListSchema = z.object({
  items: z.array(recordItemSchema.extend({ id: idSchema })),
  isNoneKnown: z.boolean(),
});

export const recordFormsSchema = z.partialRecord(
  z.enum(FORM_SCOPES),
  recordItemSchema
) as z.ZodType<RecordForms, RecordForms>;
export const recordListsSchema = z.partialRecord(z.enum(LIST_SCOPES), itemListSchema) as z.ZodType<
  RecordLists,
  RecordLists
>;
