import { DAY_MS, formatDateTime, HOUR_MS } from '@kinrelay/shared/common/dates';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { advanceServerClock, fetchDevState } from '../devApi';
import { setClockOffset } from '../services/browserClock';
import { isAirplaneModeOn, setAirplaneMode } from '../services/browserConnectivity';
import { AccountList } from './AccountList';
import { MailInbox } from './MailInbox';

const PHONE_NAMES = ['Phone 1', 'Phone 2', 'Phone 3'];
const CLOCK_STEPS_MS = {
  '1 hour': HOUR_MS,
  '1 day': DAY_MS,
  '2 days': 2 * DAY_MS,
  '10 days': 10 * DAY_MS,
};
const POLL_INTERVAL_MS = 1000;

export function DevPanel(): ReactNode {
  const [phoneName, setPhoneName] = useState(PHONE_NAMES[0]);
  const { data: state } = useQuery({
    queryKey: ['devState'],
    queryFn: fetchDevState,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const clockOffsetMs = state?.clockOffsetMs ?? 0;
  useEffect(() => setClockOffset(clockOffsetMs), [clockOffsetMs]);

  return (
    <div className="workbench">
      <iframe key={phoneName} name={phoneName} title={phoneName} src="/home" />
      <aside>
        <section>
          <h1>Kinrelay preview</h1>
          <p>Each phone has its own keychain and files.</p>
          {PHONE_NAMES.map((name) => (
            <button key={name} aria-pressed={name === phoneName} onClick={() => setPhoneName(name)}>
              {name}
            </button>
          ))}
          <label>
            <input
              type="checkbox"
              defaultChecked={isAirplaneModeOn()}
              onChange={(event) => setAirplaneMode(event.target.checked)}
            />{' '}
            Airplane mode
          </label>
          <h2>Clock: {formatDateTime(new Date(Date.now() + clockOffsetMs))}</h2>
          {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
            <button key={label} onClick={() => advanceServerClock(durationMs)}>
              + {label}
            </button>
          ))}
        </section>
        <AccountList messages={state?.messages ?? []} />
        {state ? <MailInbox {...state} /> : <section>Waiting for the development server…</section>}
      </aside>
    </div>
  );
}
