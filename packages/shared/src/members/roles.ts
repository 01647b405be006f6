import type { MemberRole } from './memberSchemas';

export const ROLE_LABELS: Record<MemberRole, string> = {
  successor: 'Successor',
  contributor: 'Contributor',
  viewer: 'Viewer',
};

/** Addressed to the member. */
export const ROLE_EXPLANATIONS: Record<MemberRole, string> = {
  successor: 'You receive the whole care record if you ever need to take over.',
  contributor: 'You help keep the parts that are shared with you up to date.',
  viewer: 'You can read the parts that are shared with you.',
};
