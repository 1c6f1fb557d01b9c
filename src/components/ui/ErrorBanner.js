import { Banner } from './Banner';
import { useAnnouncement } from './useAnnouncement';

/** Shows why a save failed. It renders nothing without a `message`. */
export function ErrorBanner({ message }) {
  useAnnouncement(message);
  return message ? <Banner tone="urgent" icon="alert-circle" title={message} /> : null;
}
