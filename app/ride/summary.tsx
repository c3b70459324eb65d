import type { ReactElement } from 'react';

import { Summary } from '../../src/components/summary/Summary';
import { useDuring } from '../../src/hooks/useAppSelector';

export default function SummaryScreen(): ReactElement | null {
  const ride = useDuring('stopped', (stopped) => stopped);
  return ride ? <Summary ride={ride} /> : null;
}
