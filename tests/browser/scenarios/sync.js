async function createMember(server) {
  const member = await server.createMember();
  const organization = await server.createOrganization({ name: 'Harbor Coffee Club' });
  await server.createPrivilege(organization, { title: 'A free drink', usesPerPeriod: 3 });
  await server.addMembership(member, organization);
  return { ...member, organization };
}

module.exports = [
  {
    name: 'sync-change-waiting',
    login: createMember,
    async run(phone) {
      await phone.pressButton(/^A free drink/);
      await phone.setConnected(false);
      await phone.pressButton('Mark as used');
      await phone.waitForText('1 change waiting');
    },
  },
  {
    name: 'sync-live-update',
    login: createMember,
    services: { network: { hasRealSocket: true } },
    async run(phone) {
      await phone.waitForText('A free drink');
      await phone.server.createPrivilege(phone.member.organization, { title: 'Half-price pastry' });
      await phone.waitForText('Half-price pastry');
    },
  },
];
