export const ASSISTANCE_LEVEL_OPTIONS = {
  independent: 'No help',
  setup: 'Set things up',
  supervision: 'Watch and prompt',
  partial: 'Some hands-on help',
  full: 'Full help',
} as const;
