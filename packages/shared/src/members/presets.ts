import type { RecordScope } from '../records/scopes';
import type { MemberAccess } from './memberSchemas';
import { buildScopeGrants } from './scopeAccess';

const LEGAL_AND_FINANCIAL_SCOPES: RecordScope[] = ['coverage', 'benefits', 'guardianship', 'trust'];

const DAILY_CARE_SCOPES: RecordScope[] = [
  'identity',
  'allergies',
  'medications',
  'protocols',
  'safety',
  'contacts',
  'routines',
  'communication',
  'behavior',
  'diet',
];

/** A preset never answers the emergency sheet question; the owner does. */
export interface MemberPreset {
  label: string;
  access: Omit<MemberAccess, 'endsAt'>;
}

export const MEMBER_PRESETS: MemberPreset[] = [
  {
    label: 'Co-parent',
    access: { role: 'successor', grants: buildScopeGrants(() => 'write'), canReadSensitive: true },
  },
  {
    label: 'Sibling',
    access: {
      role: 'contributor',
      grants: buildScopeGrants((scope) => {
        if (LEGAL_AND_FINANCIAL_SCOPES.includes(scope)) {
          return 'none';
        }
        return DAILY_CARE_SCOPES.includes(scope) ? 'write' : 'read';
      }),
      canReadSensitive: false,
    },
  },
  {
    label: 'Support worker',
    access: {
      role: 'viewer',
      grants: buildScopeGrants((scope) => (DAILY_CARE_SCOPES.includes(scope) ? 'read' : 'none')),
      canReadSensitive: false,
    },
  },
];
