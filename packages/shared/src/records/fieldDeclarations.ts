import type { ReminderType } from '../reminders/reminderTypes';

interface BaseField {
  label: string;
  help?: string;
  /** The item cannot be saved while the field is empty. */
  isRequired?: boolean;
  /** Shown first, and decides the completion mark. */
  isCoreField?: boolean;
  /** A list item shows the field even while it is unanswered. */
  isSafetyCritical?: boolean;
  isOnEmergencySheet?: boolean;
  isInStaffPlan?: boolean;
  /** The field applies only while the sibling field `key` holds one of `values`. */
  appliesWhen?: { key: string; values: readonly (string | boolean)[] };
}

export interface TextFieldDeclaration extends BaseField {
  type: 'text' | 'longText' | 'phone' | 'timeZone';
  /** The stored value is ciphertext that the phone made with the record key. */
  isSensitive?: boolean;
}

export interface DateFieldDeclaration extends BaseField {
  type: 'date';
  /** The date records something that has happened, so it cannot be after today. */
  isPastEvent?: boolean;
  reminder?: { type: ReminderType; leadDays: number };
}

export interface BooleanFieldDeclaration extends BaseField {
  type: 'boolean';
}

export interface EnumFieldDeclaration extends BaseField {
  type: 'enum';
  /** Maps each stored value to its display label. */
  options: Readonly<Record<string, string>>;
}

export type ScalarFieldDeclaration =
  TextFieldDeclaration | DateFieldDeclaration | BooleanFieldDeclaration | EnumFieldDeclaration;

/** Repeatable rows with stable ids. Groups do not nest. */
export interface GroupFieldDeclaration extends BaseField {
  type: 'group';
  /** Completes "Add …" and "Remove …", for example "step". */
  rowLabel: string;
  fields: Readonly<Record<string, ScalarFieldDeclaration>>;
}

export type FieldDeclaration = ScalarFieldDeclaration | GroupFieldDeclaration;

/** Maps field keys to declarations, in display order. */
export type FieldDeclarations = Readonly<Record<string, FieldDeclaration>>;

export type FieldEntry = [key: string, declaration: FieldDeclaration];

/** `null` and a missing key both mean unanswered. */
export type ScalarValue = string | boolean | null;
export type GroupRow = { id: string; [key: string]: ScalarValue | undefined };
export type FieldValue = ScalarValue | GroupRow[];
export type FieldValues = { [key: string]: FieldValue | undefined };

type ValueOf<Declaration> = Declaration extends { fields: infer Fields }
  ? (ValuesOf<Fields> & { id: string })[]
  : Declaration extends { options: infer Options }
    ? keyof Options
    : Declaration extends { type: 'boolean' }
      ? boolean
      : string;

/** The values of one declaration table, typed key by key. */
export type ValuesOf<Declarations> = {
  -readonly [Key in keyof Declarations]?: ValueOf<Declarations[Key]> | null;
};

export function isSensitiveField(declaration: FieldDeclaration): boolean {
  return 'isSensitive' in declaration && declaration.isSensitive === true;
}

export function isAnswered(value: FieldValue | undefined): boolean {
  if (typeof value === 'string') {
    return value.trim() !== '';
  }
  if (Array.isArray(value)) {
    return getAnsweredRows(value).length > 0;
  }
  return typeof value === 'boolean';
}

export function getGroupRows(value: FieldValue | undefined): GroupRow[] {
  return Array.isArray(value) ? value : [];
}

export function getAnsweredRows(value: FieldValue | undefined): GroupRow[] {
  return getGroupRows(value).filter(({ id, ...rowValues }) =>
    Object.values(rowValues).some(isAnswered)
  );
}

export function isFieldApplicable({ appliesWhen }: FieldDeclaration, values: FieldValues): boolean {
  return !appliesWhen || appliesWhen.values.some((value) => value === values[appliesWhen.key]);
}
