import type { ReactElement } from 'react';

import { Text } from './Text';

export function ScreenTitle({ children }: { children: string }): ReactElement {
  return (
    <Text variant="title" role="heading">
      {children}
    </Text>
  );
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="label" color="softInk" role="heading">
      {children}
    </Text>
  );
}
