import type { AuditFilter } from '@kinrelay/shared/audit/auditSchemas';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Row } from '@/components/ui/Row';
import { SPACING } from '@/theme/metrics';
import { shareAuditExport } from '../shareAuditExport';
import { AuditFilterCard } from './AuditFilterCard';

interface AuditToolbarProps {
  recordId: string;
  filter: AuditFilter;
  onFilterChange: (filter: AuditFilter) => void;
}

export function AuditToolbar({ recordId, filter, onFilterChange }: AuditToolbarProps): ReactNode {
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const csvExport = useMutation({ mutationFn: () => shareAuditExport(recordId) });
  const filterCount = Object.values(filter).filter(Boolean).length;
  return (
    <View style={styles.toolbar}>
      <Row gap="xs" isWrapping>
        <Button
          label={filterCount > 0 ? `Filter (${filterCount})` : 'Filter'}
          variant="tonal"
          icon={isFilterOpen ? 'chevron-up' : 'filter-variant'}
          isCompact
          onPress={() => setIsFilterOpen(!isFilterOpen)}
        />
        {filterCount > 0 && (
          <Button label="Clear" variant="text" isCompact onPress={() => onFilterChange({})} />
        )}
        <Button
          label="Export all"
          variant="text"
          icon="tray-arrow-up"
          isCompact
          isLoading={csvExport.isPending}
          onPress={csvExport.mutate}
        />
      </Row>
      <ErrorNotice error={csvExport.error} />
      {isFilterOpen && (
        <AuditFilterCard recordId={recordId} filter={filter} onChange={onFilterChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
