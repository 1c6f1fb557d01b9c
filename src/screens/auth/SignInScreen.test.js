import { randomInt } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import {
  createUniqueEmail,
  findSettingsButton,
  findSignInButton,
  readLatestCode,
  removeGateways,
  submitCredentials,
} from '../../../tests/support/accounts';
import {
  pressButton,
  pressTab,
  renderApp,
  restartApp,
  typeText,
} from '../../../tests/support/renderApp';
import { server } from '../../../tests/support/server';

const PASSWORD = 'correct horse';
const RESEND_DELAY_MILLISECONDS = 30_000;
const SIGN_IN_ATTEMPT_LIMIT = 10;

async function submitRegistration(email, password) {
  await pressButton('New here? Create an account');
  await screen.findByText('Create account');
  await submitCredentials('Create account', email, password);
}

/** Types a new number in its national spelling, and returns it in E.164. */
async function requestPhoneCode(subscriberNumber = randomInt(2_000_000, 10_000_000)) {
  await pressTab('Use phone');
  await typeText('Phone number', `(415) ${subscriberNumber}`);
  await pressButton('Send code');
  await screen.findByText('Check your messages');
  return `+1415${subscriberNumber}`;
}

async function typeWrongCode(phone, offset = 1) {
  const code = Number(await readLatestCode('sms', phone));
  await typeText('Code', String((code + offset) % 1_000_000).padStart(6, '0'));
}

describe('email and password', () => {
  test('a member stays signed in after a restart', async () => {
    const { profile, password } = await server.createMember();
    const services = await renderApp();
    await submitCredentials('Sign in', profile.email, password);
    await findSettingsButton();

    await restartApp(services);

    expect(await findSettingsButton()).toBeOnTheScreen();
  });

  test('a wrong password is an inline error that keeps the form', async () => {
    const { profile } = await server.createMember();
    await renderApp();

    await submitCredentials('Sign in', profile.email, 'not the password');

    expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(profile.email);
  });

  test('a malformed email is named beside its field', async () => {
    await renderApp();

    await submitCredentials('Sign in', 'ada.example.com', PASSWORD);

    expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  });

  test('an unreachable server shows "Needs connection", and the kept form works later', async () => {
    const { profile, password } = await server.createMember();
    const { network } = await renderApp({ network: { isConnected: false } });
    await submitCredentials('Sign in', profile.email, password);
    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();

    network.setConnected(true);
    await pressButton('Sign in');

    expect(await findSettingsButton()).toBeOnTheScreen();
  });

  test('too many attempts say when to try again', async () => {
    const email = createUniqueEmail();
    await Promise.allSettled(
      Array.from({ length: SIGN_IN_ATTEMPT_LIMIT }, () => server.signIn(email, PASSWORD)),
    );
    await renderApp();

    await submitCredentials('Sign in', email, PASSWORD);

    expect(await screen.findByText(/Try again in \d+ minutes?\./)).toBeOnTheScreen();
  });

  test('a server without gateways offers neither the phone nor a password reset', async () => {
    const services = createFakeServices(server.apiUrl);
    removeGateways(services.network);

    await renderApp({ services });

    await findSignInButton();
    await waitFor(() => expect(screen.queryByLabelText('Use phone')).not.toBeOnTheScreen());
    expect(screen.queryByText('Forgot password?')).not.toBeOnTheScreen();
  });
});

describe('registration', () => {
  test('an email registered in mixed case signs in in lower case with a leading space', async () => {
    const email = createUniqueEmail();
    await renderApp();
    await submitRegistration(email.replace('ada', 'Ada').replace('example', 'Example'), PASSWORD);
    await screen.findByText('Add, view, use');
    screen.unmount();
    await renderApp();

    await submitCredentials('Sign in', ` ${email}`, PASSWORD);

    expect(await screen.findByText('Add, view, use')).toBeOnTheScreen();
  });

  test('a second registration in another case is refused', async () => {
    const { profile } = await server.createMember();
    await renderApp();

    await submitRegistration(profile.email.toUpperCase(), PASSWORD);

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });

  test('the link to sign in keeps the typed email', async () => {
    await renderApp();
    await pressButton('New here? Create an account');
    await screen.findByText('Create account');
    await typeText('Email', 'ada@example.com');

    await pressButton('Have an account? Sign in');

    await findSignInButton();
    expect(screen.getByDisplayValue('ada@example.com')).toBeOnTheScreen();
  });

  test('a short password is refused with the minimum length', async () => {
    await renderApp();

    await submitRegistration(createUniqueEmail(), 'short');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('outer spaces count toward the length of a password', async () => {
    await renderApp();

    await submitRegistration(createUniqueEmail(), ' sixsix ');

    expect(await screen.findByText('Add, view, use')).toBeOnTheScreen();
  });
});

describe('phone code', () => {
  test('the last digit of a pasted code signs a new number in', async () => {
    await renderApp();
    const code = await readLatestCode('sms', await requestPhoneCode());

    await typeText('Code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByText('Add, view, use')).toBeOnTheScreen();
  });

  test('an incomplete number is an inline error', async () => {
    await renderApp();
    await pressTab('Use phone');

    await typeText('Phone number', '415 55');
    await pressButton('Send code');

    expect(await screen.findByText(/^Enter the whole number/)).toBeOnTheScreen();
  });

  test('wrong codes count the attempts down, and then the right one is refused', async () => {
    await renderApp();
    const phone = await requestPhoneCode();

    for (const attemptsLeft of [4, 3, 2, 1, 0]) {
      await typeWrongCode(phone, attemptsLeft + 1);
      await screen.findByText(new RegExp(`${attemptsLeft || 'no'} attempts? (are )?left`));
      await screen.findByRole('button', { name: 'Continue', disabled: false });
    }
    await typeText('Code', await readLatestCode('sms', phone));

    expect(await screen.findByText(/^That code no longer works/)).toBeOnTheScreen();
  });

  test('a digit typed after a refused code starts a new code', async () => {
    await renderApp();
    await typeWrongCode(await requestPhoneCode());
    await screen.findByText(/4 attempts left/);

    await typeText('Code', `${screen.getByLabelText('Code').props.value}7`);

    await waitFor(() => expect(screen.getByLabelText('Code')).toHaveDisplayValue('7'));
  });

  test('a code that is requested after the countdown signs in', async () => {
    await renderApp();
    const phone = await requestPhoneCode();
    await screen.findByText(/new code in \d+ seconds/);

    const getActualTime = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getActualTime() + RESEND_DELAY_MILLISECONDS);
    await pressButton('Send a new code');
    await screen.findByText('A new code is on its way.');
    await typeText('Code', await readLatestCode('sms', phone));

    expect(await screen.findByText('Add, view, use')).toBeOnTheScreen();
  });
});

test('a password reset by emailed code signs in and replaces the password', async () => {
  const { email, id } = (await server.createMember()).profile;
  await renderApp();
  await typeText('Email', email);
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await screen.findByText('Check your email');

  await typeText('Code', await readLatestCode('mail', email));
  await typeText('New password', PASSWORD);
  await pressButton('Save and sign in');

  expect(await findSettingsButton()).toBeOnTheScreen();
  expect((await server.signIn(email, PASSWORD)).profile.id).toBe(id);
});

test('a 401 for a revoked session signs the member out', async () => {
  const member = await server.createMember();
  const { device } = await renderApp({ member });
  await screen.findByText('Add an organization to see your benefits');

  await member.client.post('/auth/logout');
  device.setForeground(true);

  expect(await findSignInButton()).toBeOnTheScreen();
});
