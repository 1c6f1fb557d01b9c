import { pressButton, renderApp } from '../support/renderApp';
import { createMemberWithPrivileges } from '../support/server';

test('Go to offer: the in-app browser loads the https redeemUrl', async () => {
  const redeemUrl = 'https://larkfield.example/offers/cinema?ref=members';
  const { member } = await createMemberWithPrivileges({ title: 'Cinema tickets', redeemUrl });
  const { browser } = await renderApp({ member });
  await pressButton(/^Cinema tickets/);

  await pressButton('Go to offer');

  expect(browser.openedUrls).toEqual([redeemUrl]);
});
