import { randomInt } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findSignInButton, readLatestCode, removeGateways } from '../../../tests/support/accounts';
import { pickValue, pressButton, renderApp, typeText } from '../../../tests/support/renderApp';
import { createMemberWithPrivileges, server } from '../../../tests/support/server';

async function openSettings(profileFields) {
  const member = await server.createMember(profileFields);
  const services = await renderApp({ member });
  await pressButton('Settings');
  await screen.findByText('Export my data');
  return { member, ...services };
}

async function openAccount(profileFields) {
  const context = await openSettings(profileFields);
  await pressButton(/^Account,/);
  await screen.findByLabelText('Name');
  return context;
}

/** Testing Library gives Android's native switch no role or state, and its value prop is `on`. */
function waitForSwitchValue(label, expectedValue) {
  return waitFor(() => {
    const { value, on } = screen.getByLabelText(label).props;
    expect(value ?? on).toBe(expectedValue);
  });
}

async function setSwitch(label, value) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

function waitForServerProfile(member, expectedFields) {
  return waitFor(async () => expect(await member.client.get('/me')).toMatchObject(expectedFields));
}

describe('location switch', () => {
  test('turning it off is saved', async () => {
    const { member } = await openSettings();

    await setSwitch('Location', false);

    await waitForServerProfile(member, { locationEnabled: false });
  });

  test('it changes before the response, and reverts with a message if the save fails', async () => {
    const { network } = await openSettings();
    let rejectRequest;
    const response = new Promise((_resolve, reject) => (rejectRequest = reject));
    network.setInterceptor((config, forwardRequest) =>
      config.data?.includes('locationEnabled') ? response : forwardRequest(config),
    );

    await setSwitch('Location', false);
    await waitForSwitchValue('Location', false);
    rejectRequest(new Error('Network Error'));

    expect(await screen.findByText("Your change wasn't saved. Needs connection")).toBeOnTheScreen();
    await waitForSwitchValue('Location', true);
  });
});

describe('email reminders', () => {
  test('an unconfirmed email needs its code before they are on', async () => {
    const { member } = await openSettings();
    await waitForSwitchValue('Email reminders', false);

    await setSwitch('Email reminders', true);
    await screen.findByText('Confirm your email');
    await typeText('Code', await readLatestCode('mail', member.profile.email));

    await waitForSwitchValue('Email reminders', true);
    await waitForServerProfile(member, { emailRemindersEnabled: true });
  });

  test('a confirmed email needs no code', async () => {
    const { member } = await openSettings({ isEmailConfirmed: true });

    await setSwitch('Email reminders', true);

    await waitForServerProfile(member, { emailRemindersEnabled: true });
  });

  test('the switch disappears when the server has no mail gateway', async () => {
    const { network, device } = await openSettings();
    await screen.findByText('Email reminders');

    removeGateways(network);
    device.setForeground(true);

    await waitFor(() => expect(screen.queryByText('Email reminders')).not.toBeOnTheScreen());
  });
});

describe('account', () => {
  test('a saved name and birthday reach Settings and the server', async () => {
    const { member } = await openAccount();

    await typeText('Name', 'Ada');
    await pickValue('Birthday', '1990-03-31');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Account, Ada,/ })).toBeOnTheScreen();
    await waitForServerProfile(member, { displayName: 'Ada', birthDate: '1990-03-31' });
  });

  test('saving the name keeps a birthday that another phone has set', async () => {
    const { member } = await openAccount();
    await member.client.patch('/me', { birthDate: '1990-03-31' });

    await typeText('Name', 'Ada');
    await pressButton('Save');

    await waitForServerProfile(member, { displayName: 'Ada', birthDate: '1990-03-31' });
  });

  test('a cleared birthday is removed from the server', async () => {
    const { member } = await openAccount({ birthDate: '1990-03-31' });

    await pressButton('Clear Birthday');
    await pressButton('Save');

    await waitForServerProfile(member, { birthDate: null });
  });

  test('of two birthdays that are saved offline, the later one reaches the server', async () => {
    const { member, network } = await openAccount();
    network.setConnected(false);
    await pickValue('Birthday', '1990-03-31');
    await pressButton('Save');
    await pressButton(/^Account,/);
    await pickValue('Birthday', '1991-04-01');
    await pressButton('Save');
    await screen.findByText('Export my data');

    network.setConnected(true);

    await waitForServerProfile(member, { birthDate: '1991-04-01' });
  });

  test('a save that failed offline keeps the name, and Back asks first', async () => {
    const { network } = await openAccount();
    network.setConnected(false);
    await typeText('Name', 'Ada');
    await pressButton('Save');
    await screen.findByText('Needs connection');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('a phone account shows its number and no password', async () => {
    const phone = `+1415${randomInt(2_000_000, 10_000_000)}`;

    await openAccount({ phone, email: null, passwordHash: null });

    expect(screen.getByText(phone)).toBeOnTheScreen();
    expect(screen.queryByText('Change password')).not.toBeOnTheScreen();
  });
});

describe('change password', () => {
  async function submitPasswords(currentPassword, newPassword) {
    await pressButton('Change password');
    await typeText('Current password', currentPassword);
    await typeText('New password', newPassword);
    await pressButton('Save password');
  }

  test('the new password signs in', async () => {
    const { profile, password } = (await openAccount()).member;

    await submitPasswords(password, 'a new password');

    await screen.findByText('Your password is changed.');
    expect((await server.signIn(profile.email, 'a new password')).profile.id).toBe(profile.id);
  });

  test('a wrong current password is an inline error', async () => {
    await openAccount();

    await submitPasswords('not the password', 'a new password');

    expect(await screen.findByText("That isn't your current password.")).toBeOnTheScreen();
  });
});

describe('privacy', () => {
  test('the export shares one JSON file with the profile', async () => {
    const { member, sharing } = await openSettings();

    await pressButton('Export my data');

    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
    const [{ name, content }] = sharing.sharedFiles;
    expect(name).toMatch(/^perkbell-data-.+\.json$/);
    expect(JSON.parse(content).profile.email).toBe(member.profile.email);
  });

  test('an offline export says that it failed', async () => {
    const { network } = await openSettings();
    network.setConnected(false);

    await pressButton('Export my data');

    expect(await screen.findByText(/wasn't exported. Needs connection/)).toBeOnTheScreen();
  });

  test('an offline deletion says that it failed and keeps the session', async () => {
    const { member, network, storage } = await openSettings();
    network.setConnected(false);

    await pressButton('Delete my data');
    await pressButton('Delete everything');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(await storage.getItem('session')).toContain(member.token);
  });
});

describe('sign out', () => {
  test('it revokes the session', async () => {
    const { member } = await openSettings();

    await pressButton('Sign out');

    expect(await findSignInButton()).toBeOnTheScreen();
    await waitFor(() => expect(member.client.get('/me')).rejects.toThrow('401'));
  });

  test('it asks first while a change is waiting', async () => {
    const { member, privilege } = await createMemberWithPrivileges({});
    const { network } = await renderApp({ member });
    await pressButton(new RegExp(`^${privilege.title}`));
    network.setConnected(false);
    await setSwitch('Remind me', false);
    await pressButton('Back');
    await pressButton('Settings');

    await pressButton('Sign out');
    expect(await screen.findByText('1 change waiting to be sent')).toBeOnTheScreen();
    await pressButton('Sign out anyway');

    expect(await findSignInButton()).toBeOnTheScreen();
  });
});

test.each([
  ['editor', 1],
  ['member', 0],
])('the %s role has %i "Catalog editor" rows', async (role, expectedCount) => {
  await openSettings({ role });

  expect(screen.queryAllByRole('button', { name: 'Catalog editor' })).toHaveLength(expectedCount);
});
