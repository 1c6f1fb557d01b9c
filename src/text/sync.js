import { formatCount } from './counts';

export const STORAGE_FULL_MESSAGE =
  "Your phone is out of storage. Keep Perkbell open until you're online, or this change will be lost.";

export function describeRejectedChange({ title }) {
  return `Your change to “${title}” couldn't be saved.`;
}

export function describeUnreadableChanges(changeCount) {
  return `${formatCount(changeCount, 'change')} made offline couldn't be recovered. Check the benefits you used recently.`;
}
