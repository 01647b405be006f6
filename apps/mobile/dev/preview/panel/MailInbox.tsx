import type { ReactNode } from 'react';
import type { DevState } from '../devApi';

const VISIBLE_MESSAGE_COUNT = 8;

export function MailInbox({ messages, inboxUrl }: DevState): ReactNode {
  return (
    <section>
      <h2>Mail inbox</h2>
      {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ id, to, subject, text, code }) => (
        <details key={id}>
          <summary>
            {subject} <mark>{code}</mark>
            <small>{to}</small>
          </summary>
          <p>{text}</p>
        </details>
      ))}
      <a href={inboxUrl} target="_blank" rel="noreferrer">
        Open the full inbox
      </a>
    </section>
  );
}
