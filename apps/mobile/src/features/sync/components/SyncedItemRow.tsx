import type { ComponentProps, ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { SyncStatusPill, useSyncLabel, type SyncStatusPillProps } from './SyncStatusPill';

type SyncedItemRowProps = ComponentProps<typeof ListRow> & SyncStatusPillProps;

/** A screen reader hears only a pressable row's label, so the label repeats the sync state. */
export function SyncedItemRow({
  recordId,
  itemKey,
  accessibilityLabel,
  children,
  ...rowProps
}: SyncedItemRowProps): ReactNode {
  const syncLabel = useSyncLabel({ recordId, itemKey });
  const labelParts = accessibilityLabel
    ? [accessibilityLabel]
    : [rowProps.title, rowProps.description];
  return (
    <ListRow
      {...rowProps}
      accessibilityLabel={[...labelParts, syncLabel].filter(Boolean).join(', ')}
    >
      {children}
      <SyncStatusPill recordId={recordId} itemKey={itemKey} />
    </ListRow>
  );
}
