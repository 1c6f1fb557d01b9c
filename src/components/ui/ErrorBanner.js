import { Banner } from './Banner';

/** Shows why a save failed. It renders nothing without a `message`. */
export function ErrorBanner({ message }) {
  return message ? <Banner tone="urgent" icon="alert-circle" title={message} /> : null;
}
