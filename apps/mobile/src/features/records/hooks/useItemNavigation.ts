import type { ListScope } from '@kinrelay/shared/records/scopes';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { FieldLabelSuffixContext } from '@/components/ui/useFieldLabel';
import { createId } from '@/services/createId';
import { saveDraft } from '../store/useDraftStore';

interface ItemNavigation {
  openItem: (itemId: string) => void;
  /** `kind` preselects the new item's kind. */
  openNewItem: (kind?: string) => void;
}

export function useItemNavigation(recordId: string, scope: ListScope): ItemNavigation {
  const navigation = useNavigation();
  const labelSuffix = useContext(FieldLabelSuffixContext);

  function openItem(itemId: string): void {
    navigation.navigate('ItemEditor', {
      recordId,
      scope,
      itemId,
      ...(labelSuffix && { labelSuffix }),
    });
  }

  function openNewItem(kind?: string): void {
    const itemId = createId();
    if (kind) {
      // With `kind` as its own base value, the draft holds no change until the user types.
      saveDraft({
        target: { recordId, scope, itemId },
        fields: { kind },
        baseFields: { kind },
        errors: {},
      });
    }
    openItem(itemId);
  }

  return { openItem, openNewItem };
}
