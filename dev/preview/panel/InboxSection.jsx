import { useEffect, useState } from 'react';
import { callServer } from './callServer';

const POLL_INTERVAL_MS = 1500;
const MAX_EMAIL_COUNT = 4;

export function InboxSection() {
  const [inbox, setInbox] = useState({ items: [] });

  useEffect(() => {
    const timer = setInterval(
      () => callServer('/dev/emails').then(setInbox, (error) => setInbox({ items: [], error })),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Inbox</h2>
      {inbox.items.length === 0 && (
        <p>
          {inbox.error
            ? 'Waiting for the server.'
            : 'Sign up with any e-mail address. Its code appears here.'}
        </p>
      )}
      {inbox.items.slice(0, MAX_EMAIL_COUNT).map(({ to, subject, text }, index) => (
        <details key={`${index}:${subject}`}>
          <summary>
            {subject} <small>{to}</small>
          </summary>
          <p>{text}</p>
        </details>
      ))}
    </section>
  );
}
