import { buildStepsBlock } from '@kinrelay/shared/exports/careSections';
import { canReadField } from '@kinrelay/shared/members/filterRecordContent';
import { canReadScope } from '@kinrelay/shared/members/permissions';
import {
  getAnsweredRows,
  isAnswered,
  isFieldApplicable,
  isSensitiveField,
  type FieldDeclaration,
  type FieldEntry,
  type FieldValue,
  type FieldValues,
} from '@kinrelay/shared/records/fieldDeclarations';
import {
  formatFieldValue,
  NOT_ANSWERED_TEXT,
  NOT_SHARED_TEXT,
} from '@kinrelay/shared/records/formatFields';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { isListScope, type RecordScope } from '@kinrelay/shared/records/scopes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CallButton } from '@/components/ui/CallButton';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { DocumentBlockView } from '@/features/exports/components/DocumentBlockView';
import { SensitiveField } from '@/features/keys/components/SensitiveField';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';

interface FieldLocation {
  record: RecordSnapshot;
  scope: RecordScope;
  /** The id of the list item or group row, or `null` for the top-level fields of a form. */
  rowId: string | null;
}

interface FieldValueListProps extends FieldLocation {
  entries: FieldEntry[];
  values: FieldValues;
}

interface FieldValueTextProps extends FieldLocation {
  fieldKey: string;
  declaration: FieldDeclaration;
  value: FieldValue | undefined;
}

function FieldValueText({ declaration, value, ...location }: FieldValueTextProps): ReactNode {
  const { colors } = useAppTheme();
  const { record, scope } = location;
  const { label } = declaration;
  const isSensitive = isSensitiveField(declaration);

  if (!isAnswered(value)) {
    const isWithheld = isSensitive && !canReadField(record.permissions, scope, declaration);
    return (
      <>
        <AppText variant="secondary">{label}</AppText>
        <AppText color="placeholder">{isWithheld ? NOT_SHARED_TEXT : NOT_ANSWERED_TEXT}</AppText>
      </>
    );
  }
  if (isSensitive) {
    return <SensitiveField {...location} label={label} ciphertext={String(value)} />;
  }
  if (scope === 'protocols' && location.fieldKey === 'steps') {
    return <DocumentBlockView block={buildStepsBlock(label, String(value))} />;
  }
  if (declaration.type !== 'group') {
    return <LabelledValue label={label} value={formatFieldValue(declaration, value)} />;
  }
  return (
    <Stack gap="xs">
      <AppText variant="cardTitle" isHeading>
        {label}
      </AppText>
      {getAnsweredRows(value).map((row) => (
        <View key={row.id} style={[styles.groupRow, { borderColor: colors.outlineVariant }]}>
          <FieldValueList
            record={record}
            scope={scope}
            rowId={row.id}
            entries={Object.entries(declaration.fields)}
            values={row}
          />
        </View>
      ))}
    </Stack>
  );
}

/** Typesets the answered fields among `entries`, and the empty ones that a reader must know about. */
export function FieldValueList({ entries, values, ...location }: FieldValueListProps): ReactNode {
  const { record, scope } = location;
  const areSensitiveFieldsWithheld =
    canReadScope(record.permissions, scope) && !record.permissions.canReadSensitive;
  const isShownWhenEmpty = (declaration: FieldDeclaration): boolean | undefined =>
    (isListScope(scope) ? declaration.isSafetyCritical : declaration.isCoreField) ||
    (areSensitiveFieldsWithheld && isSensitiveField(declaration));
  const visibleEntries = entries.filter(
    ([key, declaration]) =>
      isFieldApplicable(declaration, values) &&
      (isAnswered(values[key]) || isShownWhenEmpty(declaration))
  );
  if (visibleEntries.length === 0) {
    return null;
  }

  return (
    <View style={styles.grid}>
      {visibleEntries.map(([key, declaration]) => {
        const value = values[key];
        const isFullWidth =
          ['longText', 'group', 'phone'].includes(declaration.type) ||
          isSensitiveField(declaration);
        const text = (
          <FieldValueText {...location} fieldKey={key} declaration={declaration} value={value} />
        );
        return (
          <View key={key} style={isFullWidth ? styles.fullWidthCell : styles.cell}>
            {declaration.type === 'phone' && typeof value === 'string' ? (
              <Row>
                <View style={styles.phone}>{text}</View>
                <CallButton
                  name={typeof values.name === 'string' ? values.name : value}
                  phone={value}
                />
              </Row>
            ) : (
              text
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  cell: { minWidth: '50%', maxWidth: '100%', paddingEnd: SPACING.sm },
  fullWidthCell: { width: '100%' },
  phone: { flex: 1 },
  groupRow: { padding: SPACING.sm, borderWidth: 1, borderRadius: RADIUS.control },
});
