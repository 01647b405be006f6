import { canReadEmergencySheet } from '@kinrelay/shared/exports/emergencySheet';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';

interface EmergencySheetButtonProps {
  record: RecordSnapshot;
}

export function EmergencySheetButton({ record }: EmergencySheetButtonProps): ReactNode {
  const navigation = useNavigation();
  if (!canReadEmergencySheet(record.permissions)) {
    return null;
  }
  return (
    <Button
      label="Emergency sheet"
      accessibilityLabel={`Emergency sheet for ${record.name}`}
      icon="medical-bag"
      variant="tonal"
      tone="error"
      onPress={() => navigation.navigate('EmergencySheet', { recordId: record.id })}
    />
  );
}
