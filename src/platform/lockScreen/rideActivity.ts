import { dismissAllNotificationsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { addUserInteractionListener, createLiveActivity } from 'expo-widgets';

import { palettes } from '../../constants/theme';
import type { LockScreenContent, LockScreenService } from '../../services/lockScreen';
import { clock } from '../clock';
import { buttonsFor, readButtonId } from './buttons';
import { RideActivityLayout, type RideActivityProps } from './RideActivityLayout';

const LIVE_RIDE_LINK = 'rollspur://ride/live';
/** With no update for this long the app is taken for dead, and the clock stops ticking. */
const STALE_AFTER_MS = 60_000;
/** More than the line can show, and well within the 4 KB that iOS allows for the whole state. */
const TITLE_CODE_POINTS = 100;

function toProps(content: LockScreenContent): RideActivityProps {
  const { phase, status, clockText, figures } = content;
  return {
    phase,
    status,
    clockText,
    figures,
    title: [...content.title].slice(0, TITLE_CODE_POINTS).join(''),
    clockZeroAt: clock.now() - content.clockMs,
    buttons: buttonsFor(content),
    // The Dynamic Island is black in both themes.
    colors: palettes.dark,
  };
}

/** The iPhone's Live Activity. It keeps no handle, so a new process takes over whatever an earlier one left. */
export function createRideActivity(): LockScreenService {
  const activities = createLiveActivity('Ride', RideActivityLayout);

  return {
    async show(content) {
      const props = toProps(content);
      const staleDate = content.phase === 'paused' ? undefined : new Date(clock.now() + STALE_AFTER_MS);
      try {
        const [shown] = activities.getInstances();
        if (shown) await shown.update(props, staleDate);
        else activities.start(props, LIVE_RIDE_LINK, staleDate);
      } catch {
        // Switched off, swiped away, or started from the background. The next call tries again.
      }
    },
    async hide() {
      // Ending one that has just gone rejects.
      await Promise.allSettled(activities.getInstances().map((activity) => activity.end('immediate')));
      await dismissAllNotificationsAsync();
    },
    // With no notification handler set, iOS shows this only while the app is out of sight.
    async alert(notice) {
      await scheduleNotificationAsync({ identifier: 'alert', content: { ...notice, sound: true }, trigger: null });
    },
    onCommand(listener) {
      addUserInteractionListener(({ target }) => {
        const press = readButtonId(target);
        if (press) void listener(press.command, press.rideId);
      });
    },
  };
}
