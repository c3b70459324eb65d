import type { ReactElement } from 'react';

import { Screen } from '../../src/components/common/Screen';
import { HistoryList } from '../../src/components/history/HistoryList';

export default function HistoryScreen(): ReactElement {
  return (
    <Screen aboveTabs list>
      <HistoryList />
    </Screen>
  );
}
