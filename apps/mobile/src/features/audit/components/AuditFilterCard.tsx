import {
  AUDIT_KIND_LABELS,
  AUDIT_KINDS,
  type AuditFilter,
} from '@kinrelay/shared/audit/auditSchemas';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { DateField } from '@/features/records/components/DateField';
import { fetchAuditActors } from '@/services/api/endpoints/audit';

const KIND_OPTIONS = [
  { value: undefined, label: 'Everything' },
  ...AUDIT_KINDS.map((kind) => ({ value: kind, label: AUDIT_KIND_LABELS[kind] })),
];

interface AuditFilterCardProps {
  recordId: string;
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}

export function AuditFilterCard({ recordId, filter, onChange }: AuditFilterCardProps): ReactNode {
  const {
    data: actors = [],
    error,
    refetch,
  } = useQuery({
    queryKey: ['auditActors', recordId],
    queryFn: () => fetchAuditActors(recordId),
    gcTime: 0,
  });
  const actorOptions = [
    { value: undefined, label: 'Everyone' },
    ...actors.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Card>
      <ChoiceGroup
        label="Person"
        options={actorOptions}
        value={filter.actorId}
        onChange={(actorId) => onChange({ ...filter, actorId })}
      />
      <ErrorNotice error={error} onRetry={refetch} />
      <ChoiceGroup
        label="Kind"
        options={KIND_OPTIONS}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
      <DateField
        label="First day"
        value={filter.fromDate ?? null}
        onChange={(date) => onChange({ ...filter, fromDate: date ?? undefined })}
      />
      <DateField
        label="Last day"
        value={filter.toDate ?? null}
        onChange={(date) => onChange({ ...filter, toDate: date ?? undefined })}
      />
    </Card>
  );
}
