import { isAndroid } from '../../test/native/os';
import { Phone } from '../../test/native/phone';
import type { HapticsService, Pulse } from '../services/haptics';

async function feel(...pulses: Pulse[]) {
  const phone = new Phone<HapticsService>(() => jest.requireActual('./haptics').haptics);
  for (const pulse of pulses) await phone.open().pulse(pulse);
  return phone.device;
}

it('vibrates for a pocket, with a go that differs from the count', async () => {
  const { vibrations, impacts } = await feel('count', 'go', 'offRoute');
  expect(vibrations).toHaveLength(3);
  expect(vibrations[1]).not.toEqual(vibrations[0]);
  expect(impacts).toEqual(isAndroid ? [] : ['heavy', 'heavy', 'heavy']);
});

it('confirms with a tap alone', async () => {
  expect(await feel('confirm')).toMatchObject({ vibrations: [], impacts: ['medium'] });
});
