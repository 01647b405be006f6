import type { ListItem } from '@kinrelay/shared/records/recordContent';
import type { ListScope } from '@kinrelay/shared/records/scopes';
import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { useItemNavigation } from '../../hooks/useItemNavigation';

interface Suggestion {
  kind: string;
  title: string;
  description: string;
  icon: IconName;
}

const CONTACT_SUGGESTIONS: Suggestion[] = [
  {
    kind: 'emergency',
    title: 'Add emergency contact',
    description: 'Someone who knows them well',
    icon: 'account-alert-outline',
  },
  {
    kind: 'pcp',
    title: 'Add primary care provider',
    description: 'Their main doctor or clinic',
    icon: 'stethoscope',
  },
  {
    kind: 'pharmacy',
    title: 'Add pharmacy',
    description: 'Where prescriptions are filled',
    icon: 'pill',
  },
];

const COVERAGE_SUGGESTIONS: Suggestion[] = [
  {
    kind: 'medicaid',
    title: 'Add Medicaid',
    description: 'Your state may use another name',
    icon: 'card-account-details-outline',
  },
  {
    kind: 'insurance',
    title: 'Add health insurance',
    description: 'A private plan, or Medicare',
    icon: 'shield-plus-outline',
  },
];

function listSuggestions(scope: ListScope, items: ListItem[]): Suggestion[] {
  if (scope === 'contacts') {
    return CONTACT_SUGGESTIONS.filter(({ kind }) =>
      items.every(({ fields }) => fields.kind !== kind)
    );
  }
  return scope === 'coverage' && items.length === 0 ? COVERAGE_SUGGESTIONS : [];
}

interface SuggestedItemsProps {
  recordId: string;
  scope: ListScope;
  items: ListItem[];
}

/** Shortcuts to the kinds of item that the badge still needs. */
export function SuggestedItems({ recordId, scope, items }: SuggestedItemsProps): ReactNode {
  const { openNewItem } = useItemNavigation(recordId, scope);
  const suggestions = listSuggestions(scope, items);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <RowCard>
      {suggestions.map(({ kind, ...rowProps }) => (
        <ListRow key={kind} {...rowProps} onPress={() => openNewItem(kind)} />
      ))}
    </RowCard>
  );
}
