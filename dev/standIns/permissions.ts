import type { PermissionsService, PermissionState } from '../../src/services/permissions';
import { controls, log, setControls } from '../simulator/controls';

const WHILE_USING: PermissionState = { foreground: 'granted', precise: true, background: false, servicesOn: true };

const PRESETS = {
  always: { ...WHILE_USING, background: true },
  whileUsing: WHILE_USING,
  approximate: { ...WHILE_USING, precise: false },
  unasked: { ...WHILE_USING, foreground: 'unasked' },
  refused: { ...WHILE_USING, foreground: 'refused' },
  blocked: { ...WHILE_USING, foreground: 'blocked' },
  servicesOff: { ...WHILE_USING, servicesOn: false },
} satisfies Record<string, PermissionState>;

export type PermissionPreset = keyof typeof PRESETS;

export const permissions: PermissionsService = {
  read: async () => PRESETS[controls().permission],

  async requestForeground() {
    const { permission, answer } = controls();
    if (permission !== 'unasked' && permission !== 'refused') return;
    log('asked', 'location');
    // As on Android, a second refusal is for good.
    if (answer === permission) setControls({ permission: 'blocked' });
    else setControls({ permission: answer === 'always' ? 'whileUsing' : answer });
  },

  async requestBackground() {
    if (controls().permission !== 'whileUsing') return;
    log('asked', 'background location');
    if (controls().answer === 'always') setControls({ permission: 'always' });
  },

  requestNotifications: async () => log('asked', 'notifications'),
  openSettings: async (page) => log('opened', page === 'app' ? 'app settings' : 'location settings'),
};
