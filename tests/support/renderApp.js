import { configure, fireEvent, render, screen } from '@testing-library/react-native';

import { server } from './server';
import { App } from '../../App';
import { createFakeServices } from '../../dev/fakes';
import { loadSessionStore } from '../../src/store/sessionStore';
import { hideToast } from '../../src/store/toastStore';

configure({ asyncUtilTimeout: 20_000 });

/**
 * Renders the whole app against the real server, and returns its fake services.
 *
 * @param {object} [options] Those of `createFakeServices`, and:
 * @param {object} [options.member] The member who is signed in, from `server.createMember`.
 * @param {object} [options.services] The services of an earlier render, to restart that phone.
 */
export async function renderApp({ member, services, ...options } = {}) {
  const phoneServices = services ?? createFakeServices(server.apiUrl, options);
  if (member) {
    const sessionStore = await loadSessionStore(phoneServices.storage);
    sessionStore.getState().startSession({ token: member.token, profile: member.profile });
  }
  hideToast();
  render(<App services={phoneServices} />);
  return phoneServices;
}

/** Closes the app and opens it again on the same storage. */
export function restartApp(services) {
  screen.unmount();
  return renderApp({ services });
}

/** Queries again before it presses: a response can replace the control while the wait ends. */
async function pressControl(role, name) {
  await screen.findByRole(role, { name });
  fireEvent.press(screen.getByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressTab(name) {
  return pressControl('tab', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the `DateField` or `TimeField` with `label`, and picks `value` (YYYY-MM-DD or HH:mm). */
export async function pickValue(label, value) {
  await pressButton(new RegExp(`^${label}:`));
  await typeText('Picker value', value);
  await pressButton('Done');
}
