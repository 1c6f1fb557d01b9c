import { createFakePermission } from './permission';

export function createFakeNotifications({ permission } = {}) {
  return { ...createFakePermission(permission), clearNotifications: async () => {} };
}
