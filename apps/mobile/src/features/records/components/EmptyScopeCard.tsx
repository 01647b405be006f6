import {
  NONE_KNOWN_TEXT,
  NOT_ANSWERED_TEXT,
  NOT_SHARED_TEXT,
} from '@kinrelay/shared/records/formatFields';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';

const ROW_PROPS_BY_STATE = {
  unanswered: {
    title: NOT_ANSWERED_TEXT,
    description: 'No one has filled this in. That does not mean “none”.',
    icon: 'help-circle-outline',
    tone: 'warning',
  },
  noneKnown: {
    title: NONE_KNOWN_TEXT,
    description: 'The family answered that there are none.',
    icon: 'check-circle-outline',
    tone: 'success',
  },
  notApplicable: {
    title: 'Does not apply',
    description: 'The family marked this part as not needed.',
    icon: 'minus-circle-outline',
    tone: 'neutral',
  },
  notShared: {
    title: NOT_SHARED_TEXT,
    description: 'Ask the record’s owner if you need it.',
    icon: 'lock-outline',
    tone: 'neutral',
  },
} as const;

interface EmptyScopeCardProps {
  state: keyof typeof ROW_PROPS_BY_STATE;
}

export function EmptyScopeCard({ state }: EmptyScopeCardProps): ReactNode {
  return (
    <RowCard>
      <ListRow {...ROW_PROPS_BY_STATE[state]} />
    </RowCard>
  );
}
