import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from './renderApp';
import { server } from './server';

export const createUniqueEmail = () => `ada.${randomUUID()}@example.com`;

/** Returns the code in the latest message of `gatewayName` ("sms" or "mail") to `recipient`. */
export async function readLatestCode(gatewayName, recipient) {
  const messages = await server.listMessages(gatewayName);
  return messages.findLast((message) => message.recipient === recipient).body.match(/\d{6}/)[0];
}

export async function submitCredentials(buttonName, email, password) {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton(buttonName);
}

export const findSignInButton = () => screen.findByRole('button', { name: 'Sign in' });

export const findSettingsButton = () => screen.findByRole('button', { name: 'Settings' });

/** Makes GET /auth/methods answer as a server without an SMS or a mail gateway does. */
export function removeGateways(network) {
  const data = { password: true, phone: false, passwordReset: false, emailReminders: false };
  network.setInterceptor(async (config, forwardRequest) =>
    config.url === '/auth/methods'
      ? { status: 200, headers: {}, config, data }
      : forwardRequest(config),
  );
}
