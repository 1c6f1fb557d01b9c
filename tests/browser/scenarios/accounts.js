const { randomInt, randomUUID } = require('node:crypto');

const { createPressStep } = require('../steps');

const login = 'sam@example.com';
const createMember = (fields) => (server) => server.createMember(fields);
const createNewMember = createMember({ isOnboarded: false });

async function signInAsStranger(phone) {
  await phone.typeText('Email', `${randomUUID().slice(0, 8)}@example.com`);
  await phone.typeText('Password', 'wrong password');
  await phone.pressButton('Sign in');
}

async function requestPhoneCode(phone) {
  await phone.pressTab('Use phone');
  await phone.typeText('Phone number', `(415) 555-${randomInt(1000, 10_000)}`);
  await phone.pressButton('Send code');
  await phone.waitForText('Check your messages');
}

module.exports = [
  { name: 'auth-sign-in', run: (phone) => phone.waitForText('Forgot password?') },
  {
    name: 'auth-sign-in-error',
    async run(phone) {
      await signInAsStranger(phone);
      await phone.waitForText("don't match");
    },
  },
  {
    name: 'auth-sign-in-offline',
    services: { network: { isConnected: false } },
    async run(phone) {
      await signInAsStranger(phone);
      await phone.waitForText('Needs connection');
    },
  },
  { name: 'auth-register', run: createPressStep('New here? Create an account') },
  { name: 'auth-phone', run: (phone) => phone.pressTab('Use phone') },
  {
    name: 'auth-code',
    async run(phone) {
      await requestPhoneCode(phone);
      await phone.typeText('Code', '481');
    },
  },
  {
    name: 'auth-code-error',
    async run(phone) {
      await requestPhoneCode(phone);
      await phone.typeText('Code', '481207');
      await phone.waitForText('attempts left');
    },
  },
  { name: 'auth-forgot-password', run: createPressStep('Forgot password?') },
  {
    name: 'auth-reset-password',
    async run(phone) {
      await phone.typeText('Email', `${randomUUID().slice(0, 8)}@example.com`);
      await createPressStep('Forgot password?', 'Send code')(phone);
      await phone.waitForText('Check your email');
    },
  },
  {
    name: 'onboarding-overview',
    login: createNewMember,
    run: (phone) => phone.waitForText('Get started'),
  },
  { name: 'onboarding-reminders', login: createNewMember, run: createPressStep('Get started') },
  {
    name: 'onboarding-location',
    login: createNewMember,
    run: createPressStep('Get started', 'Not now'),
  },
  { name: 'settings', login, run: createPressStep('Settings') },
  {
    name: 'settings-privacy',
    login,
    async run(phone) {
      await phone.pressButton('Settings');
      await phone.scrollToText('GeoNames');
    },
  },
  {
    name: 'settings-editor-long-name',
    login: createMember({
      role: 'editor',
      displayName: 'Maximiliana Wolkenstein-Rodenegg de la Fuente y Montenegro',
    }),
    run: createPressStep('Settings'),
  },
  {
    name: 'settings-offline',
    login: createMember(),
    async run(phone) {
      await phone.pressButton('Settings');
      await phone.waitForText('Email reminders');
      await phone.setConnected(false);
      await phone.pressControl('switch', 'Location');
      await phone.waitForText("wasn't saved");
    },
  },
  {
    name: 'settings-sign-out',
    async login(server) {
      const member = await server.createMember();
      const organization = await server.createOrganization({ name: 'Juniper Credit Union' });
      await server.createPrivilege(organization, { title: 'Free coin counting' });
      await server.addMembership(member, organization);
      return member;
    },
    async run(phone) {
      await phone.pressButton(/^Free coin counting/);
      await phone.setConnected(false);
      await phone.pressControl('switch', 'Remind me');
      await createPressStep('Back', 'Settings', 'Sign out')(phone);
    },
  },
  {
    name: 'settings-account-offline',
    login: createMember(),
    async run(phone) {
      await createPressStep('Settings', /^Account,/)(phone);
      await phone.setConnected(false);
      await phone.typeText('Name', 'Ada');
      await phone.pressButton('Save');
      await phone.waitForText('Needs connection');
    },
  },
  { name: 'settings-delete', login, run: createPressStep('Settings', 'Delete my data') },
  { name: 'settings-account', login, run: createPressStep('Settings', /^Account,/) },
  {
    name: 'settings-change-password',
    login,
    run: createPressStep('Settings', /^Account,/, 'Change password'),
  },
  {
    name: 'settings-confirm-email',
    login: createMember(),
    async run(phone) {
      await phone.pressButton('Settings');
      await phone.pressControl('switch', 'Email reminders');
      await phone.waitForText('Confirm your email');
    },
  },
];
