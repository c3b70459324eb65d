import type { ReactElement } from 'react';

import { Screen } from '../src/components/common/Screen';
import { DeadEnd } from '../src/components/detail/WithRide';

export default function UnknownScreen(): ReactElement {
  return (
    <Screen>
      <DeadEnd of="page" />
    </Screen>
  );
}
