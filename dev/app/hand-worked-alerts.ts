import type { PhoneAlerts, PushMessage } from '@/device/push.adapter';

const listeners = new Set<(message: PushMessage) => void>();

export function emitPush(message: PushMessage): void {
  listeners.forEach((listener) => listener(message));
}

/** A push gateway whose messages come from `emitPush`. */
export const handWorkedAlerts: PhoneAlerts = {
  openGateway: (register) => ({
    register,
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  }),
  pushToken: async () => 'hand-worked',
  async setIconBadge() {},
};
