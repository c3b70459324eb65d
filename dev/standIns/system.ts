import { system as browser } from '../../src/platform/system';
import type { SystemService } from '../../src/services/system';
import { controls, log, phone, watch } from '../simulator/controls';

export const system: SystemService = {
  ...browser,

  // Unlocking counts, and so does a changed permission: the rider has been to the system settings.
  onForeground(listener) {
    const subscriptions = [
      browser.onForeground(listener),
      watch(() => !phone().locked && controls().permission, listener),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  },

  async navigateTo({ lat, lon }) {
    if (!controls().navigationApp) throw new Error('No app takes this destination');
    log('opened', `navigation to ${lat.toFixed(4)}, ${lon.toFixed(4)}`);
  },
};
