import { createFakePermission } from './permission';

export function createFakeLocation({ permission } = {}) {
  return { ...createFakePermission(permission) };
}
