import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { freezeAtLocalNoon } from '../../../tests/support/clock';
import {
  pressMenuAction,
  renderDetail,
  waitForServerState,
} from '../../../tests/support/privilegeDetail';
import { pickValue, pressButton, typeText } from '../../../tests/support/renderApp';
import { createMemberWithPrivileges, server } from '../../../tests/support/server';
import { formatMoney } from '../../domain/money';
import { formatFullDate } from '../../text/dates';

const AMOUNT_LABEL = 'Amount (USD)';
const MONTHLY_CREDIT = { renewPeriod: 'monthly', isCredit: true, valueAmount: 1000 };
const BIRTHDAY_WINDOW = { renewPeriod: 'yearly', renewAnchor: 'birth_date', windowDays: 14 };

const findBalance = (amount) => screen.findByText(`${formatMoney(amount, 'USD')} left`);

async function renderNewPrivilege(fields) {
  const fixture = await createMemberWithPrivileges(fields);
  return { ...fixture, services: await renderDetail(fixture) };
}

async function spendCredit(amountText) {
  await pressButton('Mark as used');
  await typeText(AMOUNT_LABEL, amountText);
  await pressButton('Save');
}

async function saveMemberDate(buttonName, fieldLabel, date) {
  await pressButton(buttonName);
  await pickValue(fieldLabel, date);
  await pressButton('Save');
}

const addStartDate = (date) =>
  saveMemberDate('Add membership start date', 'Membership start date', date);

// A Friday.
beforeEach(() => freezeAtLocalNoon('2024-05-10'));

describe('Mark as used', () => {
  test('a double tap records one of two uses, and the privilege is still reminded', async () => {
    const { member, services } = await renderNewPrivilege({
      renewPeriod: 'monthly',
      usesPerPeriod: 2,
    });
    const button = screen.getByRole('button', { name: 'Mark as used' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await screen.findByText('1 of 2 left')).toBeOnTheScreen();
    expect(services.haptics.signals).toEqual(['success']);
    await waitForServerState(member, { remind: true, usageEvents: [{ usageDate: '2024-05-10' }] });
    expect((await member.client.get('/reminders')).items).not.toEqual([]);
  });

  test('Undo restores a use offline, and the reverted use reaches the server later', async () => {
    const { member, services } = await renderNewPrivilege({ usesPerPeriod: 4 });
    act(() => services.network.setConnected(false));

    await pressButton('Mark as used');
    await pressButton('Undo');
    expect(await screen.findByText('4 of 4 left')).toBeOnTheScreen();

    act(() => services.network.setConnected(true));
    await waitForServerState(member, { usageEvents: [{ isReverted: true }] });
  });

  test('a use in the history of an archived privilege can be undone', async () => {
    const fixture = await createMemberWithPrivileges({ status: 'archived' });
    await server.recordUse(fixture.member, fixture.privilege, { usageDate: '2024-01-15' });
    await renderDetail(fixture);

    await pressButton(`Undo the use on ${formatFullDate('2024-01-15')}`);
    await pressButton('Undo use');

    await waitForServerState(fixture.member, { usageEvents: [{ isReverted: true }] });
  });
});

describe('amounts', () => {
  test.each(['4,65', '4.65'])('%s of a credit of 10.00 leaves 5.35', async (amountText) => {
    await renderNewPrivilege(MONTHLY_CREDIT);

    await spendCredit(amountText);

    expect(await findBalance(535)).toBeOnTheScreen();
  });

  test.each([
    ['10.01', /^That's more than the/],
    ['0', 'Enter an amount above zero.'],
    ['-3', /^Enter an amount like/],
  ])('%s gets an inline error and stays in the field', async (amountText, message) => {
    await renderNewPrivilege(MONTHLY_CREDIT);

    await spendCredit(amountText);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue(amountText);
  });

  test('a double tap on Save spends the amount once', async () => {
    await renderNewPrivilege(MONTHLY_CREDIT);
    await pressButton('Mark as used');
    await typeText(AMOUNT_LABEL, '3');
    const button = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(button);
    fireEvent.press(button);

    expect(await findBalance(700)).toBeOnTheScreen();
  });
});

describe('earlier uses', () => {
  test("the default amount is the balance of the chosen date's period", async () => {
    const fixture = await createMemberWithPrivileges(MONTHLY_CREDIT);
    const { member, privilege } = fixture;
    await server.recordUse(member, privilege, { usageDate: '2024-04-02', amount: 300 });
    await renderDetail(fixture);

    await pressMenuAction('Record an earlier use');
    await pickValue('Date used', '2024-04-20');
    await pressButton('Save');

    await screen.findByText('2 uses');
    expect(await findBalance(1000)).toBeOnTheScreen();
    await waitForServerState(member, {
      usageEvents: expect.arrayContaining([
        expect.objectContaining({ usageDate: '2024-04-20', amount: 700 }),
      ]),
    });
  });

  test('a date between two windows gets an inline error', async () => {
    await renderNewPrivilege({ renewPeriod: 'monthly', windowDays: 5 });

    await pressMenuAction('Record an earlier use');
    await pickValue('Date used', '2024-04-20');
    await pressButton('Save');

    expect(
      await screen.findByText("This benefit couldn't be used on that date."),
    ).toBeOnTheScreen();
  });
});

describe('kinds of benefit', () => {
  test('a monthly credit that is spent in parts renews next month', async () => {
    await renderNewPrivilege({ ...MONTHLY_CREDIT, valueAmount: 5000 });

    await spendCredit('20');
    expect(await findBalance(3000)).toBeOnTheScreen();
    await pressButton('Mark as used');
    await pressButton('Save');

    expect(await screen.findByText('Renews in 22 days')).toBeOnTheScreen();
  });

  test('a partly spent quarterly credit resets at the end of the quarter', async () => {
    await renderNewPrivilege({ ...MONTHLY_CREDIT, renewInterval: 3 });

    await spendCredit('4');

    expect(await findBalance(600)).toBeOnTheScreen();
    expect(screen.getByText('Resets in 52 days')).toBeOnTheScreen();
  });

  test('a membership-year allowance counts from the start date that the member adds', async () => {
    await renderNewPrivilege({
      renewPeriod: 'yearly',
      renewAnchor: 'membership_start_date',
      usesPerPeriod: 4,
    });

    await addStartDate('2021-06-09');
    await pressButton('Mark as used');

    expect(await screen.findByText('3 of 4 left')).toBeOnTheScreen();
    expect(screen.getByText('Resets in 30 days')).toBeOnTheScreen();
  });

  test('a used every-four-years benefit renews on its fourth anniversary', async () => {
    await renderNewPrivilege({
      validFrom: '2021-05-10',
      renewPeriod: 'yearly',
      renewInterval: 4,
      usesPerPeriod: 1,
    });

    await pressButton('Mark as used');

    expect(await screen.findByText('Renews in 365 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Renews: Every 4 years')).toBeOnTheScreen();
  });

  test('a birthday window has no deadline until the birthday is added', async () => {
    await renderNewPrivilege({ ...BIRTHDAY_WINDOW, usesPerPeriod: 1 });
    expect(screen.getByText('Add your date')).toBeOnTheScreen();

    await saveMemberDate('Add birthday', 'Birthday', '1990-05-06');
    expect(await screen.findByText('10 days left')).toBeOnTheScreen();
    await pressButton('Mark as used');

    expect(await screen.findByText('Renews in 361 days')).toBeOnTheScreen();
  });

  test('a birthday added offline counts at once, and reaches the server later', async () => {
    const { member, services } = await renderNewPrivilege(BIRTHDAY_WINDOW);
    await screen.findByText('Add your date');
    services.network.setConnected(false);

    await saveMemberDate('Add birthday', 'Birthday', '1990-05-06');
    await screen.findByText('10 days left');
    services.network.setConnected(true);

    await waitFor(async () =>
      expect(await member.client.get('/me')).toMatchObject({ birthDate: '1990-05-06' }),
    );
  });

  test('a start date added offline counts at once, and reaches the server later', async () => {
    const { member, services } = await renderNewPrivilege({
      renewAnchor: 'membership_start_date',
      windowDays: 90,
    });
    await screen.findByText('Add your date');
    services.network.setConnected(false);

    await addStartDate('2024-02-15');
    await screen.findByText('Last 5 days');
    services.network.setConnected(true);

    await waitFor(async () =>
      expect((await member.client.get('/memberships')).items).toMatchObject([
        { membershipStartDate: '2024-02-15' },
      ]),
    );
  });

  test('an edited birthday moves the window', async () => {
    const fixture = await createMemberWithPrivileges(BIRTHDAY_WINDOW);
    await fixture.member.client.patch('/me', { birthDate: '1990-05-06' });
    await renderDetail(fixture);

    await saveMemberDate(/^Birthday, /, 'Birthday', '1990-05-22');

    expect(await screen.findByText('Starts in 12 days')).toBeOnTheScreen();
  });

  test('a first-90-days offer ends 90 days into the membership', async () => {
    await renderNewPrivilege({
      renewAnchor: 'membership_start_date',
      windowDays: 90,
      usesPerPeriod: 1,
    });

    await addStartDate('2024-02-15');
    expect(await screen.findByText('Last 5 days')).toBeOnTheScreen();
    await pressButton('Mark as used');

    expect(await screen.findByText('Used')).toBeOnTheScreen();
  });

  test('a used weekly treat is available again next week', async () => {
    const { services } = await renderNewPrivilege({
      validFrom: '2024-01-01',
      renewPeriod: 'weekly',
      usesPerPeriod: 1,
    });
    await pressButton('Mark as used');
    expect(await screen.findByText('Renews in 3 days')).toBeOnTheScreen();

    freezeAtLocalNoon('2024-05-13');
    act(() => services.device.setForeground(true));

    expect(await screen.findByRole('button', { name: 'Mark as used' })).toBeOnTheScreen();
  });
});
