import { isFieldApplicable, type FieldValues } from '@kinrelay/shared/records/fieldDeclarations';
import {
  formatFieldValue,
  getItemTitle,
  ITEM_TITLE_KEYS,
} from '@kinrelay/shared/records/formatFields';
import type { ListItem } from '@kinrelay/shared/records/recordContent';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ListScope } from '@kinrelay/shared/records/scopes';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { StatusPill } from '@/components/ui/StatusPill';
import { SyncStatusPill } from '@/features/sync/components/SyncStatusPill';
import type { Tone } from '@/theme/colors';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { listReadableFields } from '../listReadableFields';
import { FieldValueList } from './FieldValueList';
import { LastChangeLink } from './LastChangeLink';
import { TaperSchedule } from './TaperSchedule';

const TONE_BY_OPTION: Partial<Record<string, Tone>> = {
  severe: 'error',
  rescue: 'error',
  moderate: 'warning',
  tapering: 'tertiary',
  as_needed: 'info',
  first: 'primary',
};

interface ItemCardProps {
  record: RecordSnapshot;
  scope: ListScope;
  item: ListItem;
  /** Shown beside the title. */
  action?: ReactNode;
  /** Adds who last changed the item, as a link to its history. */
  hasHistory?: boolean;
}

/** One allergy, medication, plan, contact or coverage. Its choices are drawn as pills. */
export function ItemCard({ record, scope, item, action, hasHistory }: ItemCardProps): ReactNode {
  const isNarrowLayout = useIsNarrowLayout();
  const fields: FieldValues = item.fields;
  const title = getItemTitle(scope, fields);
  const entries = listReadableFields(record.permissions, scope);
  const choiceEntries = entries.filter(
    ([key, declaration]) =>
      declaration.type === 'enum' && fields[key] && isFieldApplicable(declaration, fields)
  );
  const separatelyShownKeys = [
    ...ITEM_TITLE_KEYS[scope],
    ...choiceEntries.map(([key]) => key),
    'isStopped',
    'taperSteps',
  ];
  const choicePills = choiceEntries
    .map(([key, declaration]) => ({
      label: formatFieldValue(declaration, fields[key]),
      tone: TONE_BY_OPTION[String(fields[key])] ?? 'neutral',
    }))
    .filter(({ label }) => label !== title);

  return (
    <Card>
      <Row>
        <Stack gap="xxs" isFlexible>
          <AppText variant="barTitle" isHeading>
            {title}
          </AppText>
          <Row gap="xs" isWrapping>
            {fields.isStopped ? (
              <StatusPill label="Stopped: do not give" tone="warning" icon="cancel" />
            ) : (
              choicePills.map((pill) => <StatusPill key={pill.label} {...pill} />)
            )}
            <SyncStatusPill recordId={record.id} itemKey={item.id} />
            {isNarrowLayout && action}
          </Row>
        </Stack>
        {!isNarrowLayout && action}
      </Row>
      {fields.kind === 'tapering' && (
        <TaperSchedule medication={fields} timeZone={record.timeZone} />
      )}
      <FieldValueList
        record={record}
        scope={scope}
        rowId={item.id}
        entries={entries.filter(([key]) => !separatelyShownKeys.includes(key))}
        values={fields}
      />
      {hasHistory && <LastChangeLink record={record} scope={scope} item={item} />}
    </Card>
  );
}
