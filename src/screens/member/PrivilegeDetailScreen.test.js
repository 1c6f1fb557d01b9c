import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { freezeAtLocalNoon } from '../../../tests/support/clock';
import {
  pressMenuAction,
  renderDetail,
  waitForServerState,
} from '../../../tests/support/privilegeDetail';
import {
  pressButton,
  pressTab,
  renderApp,
  restartApp,
  typeText,
} from '../../../tests/support/renderApp';
import { createMemberWithPrivileges, server } from '../../../tests/support/server';
import { formatFullDate } from '../../text/dates';

const queryButton = (name) => screen.queryByRole('button', { name });

describe('content', () => {
  test('every field of the privilege is shown', async () => {
    const fixture = await createMemberWithPrivileges({
      ruleSummary: ['Book online', 'Show your card'],
      terms: 'Not valid for premieres.',
      category: 'entertainment',
      channels: ['online'],
      validFrom: '2020-03-01',
      validTo: '2099-12-31',
      renewPeriod: 'monthly',
      validWeekdays: [2, 3],
      verificationDate: '2024-02-10',
    });
    await renderDetail(fixture);

    for (const text of [fixture.organization.name, 'Book online', 'Show your card']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    for (const label of [
      `Valid: ${formatFullDate('2020-03-01')} – ${formatFullDate('2099-12-31')}`,
      'Renews: Monthly',
      'Days: Tue, Wed',
      'Where: Online only',
      'Category: Entertainment',
      `Checked on: ${formatFullDate('2024-02-10')}`,
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    await pressButton(/^Full terms/);
    expect(await screen.findByText('Not valid for premieres.')).toBeOnTheScreen();
  });

  test('full terms that the catalog lacks are fetched', async () => {
    const { member } = await createMemberWithPrivileges({ title: 'Cinema', terms: 'No refunds.' });
    const { network } = await renderApp({ member, network: { isConnected: false } });
    network.setInterceptor(async (config, forwardRequest) => {
      const response = await forwardRequest(config);
      if (config.url !== '/catalog') return response;
      return { ...response, data: response.data.replace('"No refunds."', 'null') };
    });
    await screen.findByText(/^Offline/);
    act(() => network.setConnected(true));
    await pressButton(/^Cinema/);

    await pressButton(/^Full terms/);

    expect(await screen.findByText('No refunds.')).toBeOnTheScreen();
  });

  test('the first three valid branches are listed, with a row for all of them', async () => {
    const fixture = await createMemberWithPrivileges({});
    for (const name of ['Alder St', 'Birch St', 'Cedar St', 'Dogwood St']) {
      await server.createBranch(fixture.organization, { name, hasAllPrivileges: true });
    }

    await renderDetail(fixture);

    expect(await screen.findByRole('button', { name: 'See all 4 branches' })).toBeOnTheScreen();
    expect(screen.getAllByText(/^\w+ St$/)).toHaveLength(3);
  });

  test.each([
    ['an expired', { validTo: '2024-01-31' }, /^Ended /],
    ['an archived', { status: 'archived' }, 'No longer offered'],
  ])('%s privilege opens with its history', async (_name, fields, badgeText) => {
    const fixture = await createMemberWithPrivileges(fields);
    await server.recordUse(fixture.member, fixture.privilege, { usageDate: '2024-01-15' });

    await renderDetail(fixture);

    expect(screen.getByText(badgeText)).toBeOnTheScreen();
    expect(screen.getByText(formatFullDate('2024-01-15'))).toBeOnTheScreen();
    expect(queryButton('Mark as used')).not.toBeOnTheScreen();
  });

  test('a privilege of another tier names its tiers and cannot be marked as used', async () => {
    await renderDetail(await createMemberWithPrivileges({ eligibleTiers: ['Gold'] }));

    expect(screen.getByText('Only for Gold')).toBeOnTheScreen();
    expect(queryButton('Mark as used')).not.toBeOnTheScreen();
  });

  test('a privilege that requires membership becomes usable once its organization is added', async () => {
    const { privilege } = await createMemberWithPrivileges({});
    const member = await server.createMember();
    const { device } = await renderDetail({ member, privilege });
    expect(screen.getByText('Requires membership')).toBeOnTheScreen();
    expect(queryButton('Add organization')).toBeOnTheScreen();

    await server.addMembership(member, { id: privilege.orgId });
    act(() => device.setForeground(true));

    expect(await screen.findByRole('button', { name: 'Mark as used' })).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('"More from" opens an organization that the member has not added', async () => {
    const { organization, privilege } = await createMemberWithPrivileges({});
    await renderDetail({ member: await server.createMember(), privilege });

    await pressButton(`More from ${organization.name}`);

    expect(await screen.findByRole('heading', { name: 'Member benefits' })).toBeOnTheScreen();
  });

  test('Copy puts the promo code on the clipboard', async () => {
    const { sharing } = await renderDetail(
      await createMemberWithPrivileges({ promoCode: 'FILM2' }),
    );

    await pressButton('Copy');

    expect(sharing.copiedTexts).toEqual(['FILM2']);
  });

  test('"I\'ve enrolled" removes the notice and reaches the server', async () => {
    const fixture = await createMemberWithPrivileges({ requiresEnrollment: true });
    await renderDetail(fixture);

    await pressButton("I've enrolled");

    await waitForServerState(fixture.member, { isEnrolled: true });
    expect(screen.queryByText('Enrollment needed')).not.toBeOnTheScreen();
  });

  test('a privilege that is hidden in January is still hidden and silent in February', async () => {
    const fields = { title: 'Car wash', renewPeriod: 'monthly', usesPerPeriod: 1 };
    const fixture = await createMemberWithPrivileges(fields);
    freezeAtLocalNoon('2024-01-20');
    const services = await renderDetail(fixture);
    await pressMenuAction('Hide');
    await waitForServerState(fixture.member, { dismissed: true });

    freezeAtLocalNoon('2024-02-05');
    await restartApp(services);
    await pressTab(/^All/);

    expect(await screen.findByRole('button', { name: /^Car wash.*Hidden/ })).toBeOnTheScreen();
    expect((await fixture.member.client.get('/reminders')).items).toEqual([]);
  });

  test('Unhide restores a hidden privilege', async () => {
    const fixture = await createMemberWithPrivileges({});
    await fixture.member.client.put(`/states/${fixture.privilege.id}`, { dismissed: true });
    await renderDetail(fixture);

    await pressMenuAction('Unhide');

    await waitForServerState(fixture.member, { dismissed: false });
  });

  test('a report that failed offline keeps its input and can be sent again', async () => {
    const fixture = await createMemberWithPrivileges({});
    const { network } = await renderDetail(fixture);
    await pressMenuAction('Report as wrong or ended');
    fireEvent.press(await screen.findByRole('radio', { name: 'It has ended' }));
    await typeText('Comment (optional)', 'The shop refused it.');
    act(() => network.setConnected(false));
    await pressButton('Send report');
    await screen.findByText('Needs connection');

    act(() => network.setConnected(true));
    await pressButton('Send report');

    await screen.findByText('Thanks. Our editors will check it.');
    expect(await server.listRows('feedback', { privilegeId: fixture.privilege.id })).toMatchObject([
      { kind: 'ended', comment: 'The shop refused it.' },
    ]);
  });
});

describe('Go to offer', () => {
  const redeemUrl = 'https://larkfield.example/offer';

  async function openBrokenOffer() {
    const fixture = await createMemberWithPrivileges({ redeemUrl });
    const options = { browser: { statusByUrl: { [redeemUrl]: 404 } } };
    const { browser } = await renderDetail(fixture, options);
    await pressButton('Go to offer');
    return { ...fixture, browser };
  }

  test("a member's tap is counted for the category", async () => {
    const fixture = await createMemberWithPrivileges({ category: 'travel' });
    await renderDetail(fixture);

    await pressButton('Go to offer');

    await waitFor(async () =>
      expect((await fixture.member.client.get('/states')).offerClickTotals).toMatchObject([
        { category: 'travel', clickCount: 1 },
      ]),
    );
  });

  test('without a membership the page opens and no change is queued', async () => {
    const { privilege } = await createMemberWithPrivileges({ redeemUrl });
    const member = await server.createMember();
    const { browser, network } = await renderDetail({ member, privilege });
    network.failRequests('/states/', null);

    await pressButton('Go to offer');
    act(() => network.setConnected(false));

    expect(browser.openedUrls).toEqual([redeemUrl]);
    expect(await screen.findByText(/^Offline/)).not.toHaveTextContent(/waiting/);
  });

  test('Retry opens a broken page again', async () => {
    const { browser } = await openBrokenOffer();

    await pressButton('Retry');

    expect(browser.openedUrls).toEqual([redeemUrl, redeemUrl]);
  });

  test("a broken page offers the organization's website", async () => {
    const { browser, organization } = await openBrokenOffer();

    await pressButton('Open organization website');

    expect(browser.openedUrls).toEqual([redeemUrl, organization.websiteUrl]);
  });

  test('offline it shows "Needs connection" and opens nothing', async () => {
    const { browser, network } = await renderDetail(await createMemberWithPrivileges({}));
    act(() => network.setConnected(false));

    await pressButton('Go to offer');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(browser.openedUrls).toEqual([]);
  });
});
