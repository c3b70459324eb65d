import { type ReactElement, useState } from 'react';

import type { SampleSet } from '../samples';
import { phone } from '../simulator/controls';
import type { Remote } from '../simulator/remote';
import { Choice } from './Choice';
import { Log } from './Log';
import { useSimulation } from './useSimulation';

const ON_OFF: [boolean, string][] = [
  [true, 'On'],
  [false, 'Off'],
];

const amounts = (values: number[], unit: string): [number, string][] => values.map((value) => [value, value + unit]);
const named = <Key extends string>(names: Record<Key, string>): [Key, string][] =>
  Object.entries(names) as [Key, string][];

const ANSWERS = { always: 'Always', whileUsing: 'While using', approximate: 'Approximate', refused: 'Refused' };
const PERMISSIONS = { ...ANSWERS, blocked: 'For good', unasked: 'Not asked', servicesOff: 'Location off' };

export function Panel({ remote }: { remote: Remote }): ReactElement {
  const { locked, locating } = useSimulation(phone);
  const [unfolded, setUnfolded] = useState(false);
  const [progress, setProgress] = useState('');

  function addRides(set: SampleSet): void {
    setProgress('Adding rides…');
    remote.addRides(set).then(
      () => location.reload(),
      () => setProgress('Save or discard the current ride first, with storage set to Fine.'),
    );
  }

  return (
    <>
      <button className="fold" aria-label="Simulator" aria-expanded={unfolded} onClick={() => setUnfolded(!unfolded)} />
      <section className="panel" aria-label="Simulator" data-unfolded={unfolded}>
        <h1>
          Simulator <small data-on={locating}>{locating ? 'Location running' : 'Location idle'}</small>
        </h1>
        <h2>Spoken and felt</h2>
        <Log />
        <h2>Next ride</h2>
        <Choice
          label="Course"
          name="course"
          options={named({ river: 'River', loop: 'Park loop', hill: 'Hill', straight: 'Straight' })}
        />
        <Choice label="Direction" name="direction" options={named({ forward: 'Forward', backward: 'Backward' })} />
        <Choice label="Approach" name="approachM" options={amounts([0, 80, 300], ' m')} />
        <h2>Rider</h2>
        <Choice label="Pace, km/h" name="paceKmh" options={amounts([5, 15, 22, 28, 45], '')} />
        <Choice label="Time lapse" name="timeLapse" options={[[0, 'Still'], ...amounts([1, 5, 20], '×')]} />
        <Choice label="Stray" name="strayM" options={[[0, 'On course'], ...amounts([25, 50], ' m')]} />
        <div className="actions">
          <button onClick={() => remote.rideOn(200)}>Ride on 200 m</button>
          <button onClick={() => remote.stand(30)}>Stand for 30 s</button>
        </div>
        <h2>Phone</h2>
        <Choice label="GPS accuracy" name="accuracyM" options={[...amounts([6, 25, 50], ' m'), [0, 'No signal']]} />
        <Choice label="Permission" name="permission" options={named(PERMISSIONS)} />
        <Choice label="When asked" name="answer" options={named(ANSWERS)} />
        <Choice label="Map tiles" name="tiles" options={ON_OFF} />
        <Choice label="Maps app" name="navigationApp" options={ON_OFF} />
        <Choice
          label="Storage"
          name="storage"
          options={named({ fine: 'Fine', stalled: 'Stalled', full: 'Full', unreadable: 'Broken', newer: 'Newer' })}
        />
        <div className="actions">
          <button onClick={() => remote.lock(!locked)}>{locked ? 'Unlock the phone' : 'Lock the phone'}</button>
          <button onClick={() => location.reload()}>Kill and relaunch</button>
          <button onClick={() => addRides('season')}>Load sample rides</button>
          <button onClick={() => addRides('decade')}>Load ten years</button>
        </div>
        <p role="status">{progress}</p>
      </section>
    </>
  );
}
