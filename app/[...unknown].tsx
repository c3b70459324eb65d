import type { ReactElement } from 'react';

import { DeadEnd } from '../src/components/common/DeadEnd';
import { Screen } from '../src/components/common/Screen';

export default function UnknownScreen(): ReactElement {
  return (
    <Screen>
      <DeadEnd of="page" />
    </Screen>
  );
}
