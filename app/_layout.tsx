import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { Appearance } from '../src/components/shell/Appearance';
import { useAppSelector } from '../src/hooks/useAppSelector';

const SHEET = { presentation: 'transparentModal', animation: 'fade' } as const;
const FADE = { animation: 'fade' } as const;

/** The session decides which screens exist, so neither a link nor the back button can hide a live ride. */
export default function RootLayout(): ReactElement {
  const phase = useAppSelector((state) => state.liveRide.phase);
  return (
    <Appearance>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={phase === 'idle'}>
          <Stack.Screen name="(tabs)" options={FADE} />
          <Stack.Screen name="ride/[id]" />
          <Stack.Screen name="start" options={SHEET} />
          <Stack.Screen name="follow/[id]" options={SHEET} />
          <Stack.Screen name="[...unknown]" />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'countdown' || phase === 'riding'}>
          <Stack.Screen name="ride/live" options={FADE} />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'stopped'}>
          <Stack.Screen name="ride/summary" options={FADE} />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'unavailable'}>
          <Stack.Screen name="unavailable" />
        </Stack.Protected>
      </Stack>
    </Appearance>
  );
}
