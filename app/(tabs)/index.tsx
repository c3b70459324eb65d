import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '../../src/components/common/Button';
import { Screen } from '../../src/components/common/Screen';
import { HomeHeader } from '../../src/components/home/HomeHeader';
import { HomeOverview } from '../../src/components/home/HomeOverview';
import { useToday } from '../../src/hooks/useToday';
import { useWording } from '../../src/hooks/useWording';

export default function HomeScreen(): ReactElement {
  const today = useToday();
  const { t } = useWording();
  const start = <Button size="ride" icon="play" label={t('home.start')} onPress={() => router.navigate('/start')} />;
  return (
    <Screen aboveTabs footer={start}>
      <HomeHeader today={today} />
      <HomeOverview today={today} />
    </Screen>
  );
}
