const login = 'sam@example.com';

module.exports = [
  { name: 'benefits', login, run: (phone) => phone.waitForText('Larkfield Bank') },
  {
    name: 'benefits-empty',
    login: (server) => server.createMember(),
    run: (phone) => phone.waitForText('Add an organization'),
  },
  {
    name: 'benefits-loading',
    login,
    pendingPath: '/catalog',
    run: (phone) => phone.waitForText('Benefits'),
  },
  {
    name: 'benefits-error',
    login,
    failingPath: '/catalog',
    run: (phone) => phone.waitForText('Retry'),
  },
  {
    name: 'benefits-offline',
    login,
    async run(phone) {
      await phone.waitForText('Larkfield Bank');
      await phone.setConnected(false);
    },
  },
];
