import { ITEM_LABELS } from '@kinrelay/shared/records/formatFields';
import type { ListScope } from '@kinrelay/shared/records/scopes';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useItemNavigation } from '../../hooks/useItemNavigation';

interface AddItemButtonProps {
  recordId: string;
  scope: ListScope;
  isCompact?: boolean;
}

export function AddItemButton({ recordId, scope, isCompact }: AddItemButtonProps): ReactNode {
  const { openNewItem } = useItemNavigation(recordId, scope);
  return (
    <Button
      label={`Add ${ITEM_LABELS[scope]}`}
      icon="plus"
      variant={isCompact ? 'tonal' : 'filled'}
      isCompact={isCompact}
      onPress={openNewItem}
    />
  );
}
