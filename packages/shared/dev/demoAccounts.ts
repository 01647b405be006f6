export interface DemoAccount {
  displayName: string;
  email: string;
  secondEmail: string;
  recoveryKey: string;
}

export const DEMO_ACCOUNTS = {
  owner: {
    displayName: 'Maria Alvarez',
    email: 'maria@example.org',
    secondEmail: 'maria@example.net',
    recoveryKey: 'DEM0-4K7Q-9XWT-2HRB-6NZC-8VFP-3JGY-5SA1',
  },
  successor: {
    displayName: 'Sofia Alvarez',
    email: 'sofia@example.org',
    secondEmail: 'sofia@example.net',
    recoveryKey: 'DEM0-7TQ2-5BWH-9CXK-3RZN-6GVF-8PJY-4SA2',
  },
  worker: {
    displayName: 'James Okafor',
    email: 'james@example.org',
    secondEmail: 'james@example.net',
    recoveryKey: 'DEM0-2WH9-6KQT-4XRB-7ZNC-5FVP-9YGJ-8SA3',
  },
} satisfies Record<string, DemoAccount>;
