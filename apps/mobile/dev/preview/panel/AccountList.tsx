import { DEMO_ACCOUNTS } from '@kinrelay/shared/dev/demoAccounts';
import type { ReactNode } from 'react';
import type { DevState } from '../devApi';

interface AccountListProps {
  messages: DevState['messages'];
}

export function AccountList({ messages }: AccountListProps): ReactNode {
  const findLatestCode = (address: string): string | undefined =>
    messages.find((message) => message.to === address && message.code)?.code;
  return (
    <section>
      <h2>Demo accounts</h2>
      <p>
        Sign in with the first address. Codes appear here. The recovery key also unlocks protected
        numbers.
      </p>
      {Object.entries(DEMO_ACCOUNTS).map(([role, account]) => (
        <div key={role}>
          <h3>
            {account.displayName}, {role}
          </h3>
          {[account.email, account.secondEmail].map((address) => (
            <div key={address}>
              <code>{address}</code> <mark>{findLatestCode(address)}</mark>
            </div>
          ))}
          <code>{account.recoveryKey}</code>
        </div>
      ))}
    </section>
  );
}
