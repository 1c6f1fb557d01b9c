const assert = require('node:assert/strict');
const { test } = require('node:test');

const { DEVICES } = require('./devices');
const { openPhone } = require('./phone');
const { startPreview } = require('./preview');

async function registerMember(phone) {
  await phone.pressButton('New here? Create an account');
  await phone.typeText('Email', 'smoke@example.com');
  await phone.typeText('Password', 'correct horse battery');
  await phone.pressButton('Create account');
  await phone.pressButton('Get started');
  await phone.pressButton('Turn on reminders');
  await phone.pressButton('Turn on location');
}

async function addOrganization(phone) {
  await phone.typeText('Search banks, insurers, shops', 'larkfield');
  await phone.pressButton(/^Larkfield Bank,/);
  await phone.pressControl('radio', /^Gold/);
  await phone.pressButton('Add Larkfield Bank');
}

async function useBenefit(phone) {
  await phone.pressTab(/^Benefits/);
  await phone.pressButton(/^2-for-1 cinema tickets/);
  await phone.pressButton('Mark as used');
  await phone.waitForText('Your history');
  await phone.pressButton('Back');
}

async function visitTabs(phone) {
  await phone.pressTab('Nearby');
  await phone.waitForText(/\d places?$/);
  await phone.pressTab('Discover');
  await phone.waitForText('Yours');
  await phone.pressTab('For You');
  await phone.waitForText('Unused');
}

test('a new member goes through the core flow without a console error', async (context) => {
  const preview = await startPreview();
  context.after(preview.stopPreview);
  const phone = await openPhone(preview, { device: DEVICES.light });

  await phone.openApp();
  await registerMember(phone);
  await addOrganization(phone);
  await useBenefit(phone);
  await visitTabs(phone);

  const [{ id: userId }] = await preview.server.listRows('profiles', {
    email: 'smoke@example.com',
  });
  assert.equal((await preview.server.listRows('usage_events', { userId })).length, 1);
  assert.deepEqual(phone.consoleErrors, []);
});
