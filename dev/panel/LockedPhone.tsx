import { format } from 'date-fns/format';
import { type ReactElement, useEffect, useState } from 'react';

import { longDuration } from '../../src/lib/format/durations';
import { buttonsFor } from '../../src/platform/lockScreen/buttons';
import type { LockScreenContent } from '../../src/services/lockScreen';
import { phone, setPhone } from '../simulator/controls';
import { clock } from '../simulator/world';
import { pressOnLockScreen } from '../standIns/lockScreen';
import { useSimulation } from './useSimulation';

function RideCard({ content, now }: { content: LockScreenContent; now: number }): ReactElement {
  const [shownAt] = useState(clock.now);
  const ticking = longDuration(content.clockMs + Math.max(0, now - shownAt));
  return (
    <article>
      <header>
        <b>{content.title}</b>
        <span>{content.status}</span>
      </header>
      <time>{content.phase === 'paused' ? content.clockText : ticking}</time>
      <dl>
        {content.figures.map(({ label, value }) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
      <footer>
        {buttonsFor(content).map(({ command, label }) => (
          <button key={command} className={command} onClick={() => pressOnLockScreen(command, content.rideId)}>
            {label}
          </button>
        ))}
      </footer>
    </article>
  );
}

function LockScreen(): ReactElement {
  const content = useSimulation(() => phone().lockScreen);
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const ticker = setInterval(() => setNow(clock.now()), 200);
    return () => clearInterval(ticker);
  }, []);
  return (
    <section className="locked" aria-label="Lock screen">
      <h1>{format(now, 'HH:mm')}</h1>
      {content && <RideCard key={`${content.phase} ${content.clockMs}`} content={content} now={now} />}
      <button onClick={() => setPhone({ locked: false })}>Unlock</button>
    </section>
  );
}

/** Shows what the app hands to the real notification and Live Activity. */
export function LockedPhone(): ReactElement | null {
  return useSimulation(() => phone().locked) ? <LockScreen /> : null;
}
