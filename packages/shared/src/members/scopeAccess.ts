import { RECORD_SCOPES, SCOPE_LABELS, type RecordScope } from '../records/scopes';
import type { Grant } from './grants';

const MAX_NAMED_SCOPE_COUNT = 2;

export type ScopeAccess = 'none' | 'read' | 'write';

export function getScopeAccess(grants: Grant[], scope: RecordScope): ScopeAccess {
  if (grants.includes(`${scope}:write`)) {
    return 'write';
  }
  return grants.includes(`${scope}:read`) ? 'read' : 'none';
}

/** Returns at most one grant per scope, in display order. */
export function buildScopeGrants(getAccess: (scope: RecordScope) => ScopeAccess): Grant[] {
  return RECORD_SCOPES.flatMap((scope): Grant[] => {
    const access = getAccess(scope);
    return access === 'none' ? [] : [`${scope}:${access}`];
  });
}

export function setScopeAccess(
  grants: Grant[],
  changedScope: RecordScope,
  access: ScopeAccess
): Grant[] {
  return buildScopeGrants((scope) =>
    scope === changedScope ? access : getScopeAccess(grants, scope)
  );
}

export function toReadOnlyGrants(grants: Grant[]): Grant[] {
  return buildScopeGrants((scope) => (getScopeAccess(grants, scope) === 'none' ? 'none' : 'read'));
}

function describeScopes(scopes: RecordScope[]): string {
  if (scopes.length === RECORD_SCOPES.length) {
    return 'every part';
  }
  return scopes.length > MAX_NAMED_SCOPE_COUNT
    ? `${scopes.length} parts`
    : scopes.map((scope) => SCOPE_LABELS[scope]).join(', ');
}

/** Returns text such as "Can edit Safety · Can read 6 parts", or `null` for no scope grant. */
export function describeScopeGrants(grants: Grant[]): string | null {
  const describeAccess = (access: ScopeAccess, verb: string): string[] => {
    const scopes = RECORD_SCOPES.filter((scope) => getScopeAccess(grants, scope) === access);
    return scopes.length > 0 ? [`${verb} ${describeScopes(scopes)}`] : [];
  };
  return (
    [...describeAccess('write', 'Can edit'), ...describeAccess('read', 'Can read')].join(' · ') ||
    null
  );
}

export function describeGrants(grants: Grant[]): string {
  const phrases = [
    describeScopeGrants(grants),
    grants.includes('emergencySheet') && 'Has the emergency sheet',
    grants.includes('staffPlan') && 'Has a staff plan',
  ];
  return phrases.filter(Boolean).join(' · ') || 'Can see only the name';
}
