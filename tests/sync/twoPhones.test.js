import { AxiosError } from 'axios';
import { array, assert, asyncProperty, boolean, constantFrom, nat, record } from 'fast-check';

import { startPhone, stopPhones } from '../support/headlessPhone';
import { createMemberWithPrivileges, getDateFromToday, server } from '../support/server';

const SEED = 20_240_131;
const RUN_COUNT = 12;

const stepArbitrary = record({
  phoneIndex: constantFrom(0, 1),
  action: constantFrom('use', 'use', 'use', 'undo', 'undo', 'restart', 'sync'),
  // It applies to that phone's requests until its next step.
  fault: constantFrom('none', 'dropRequest', 'dropResponse'),
  targetIndex: nat(),
  isAwaited: boolean(),
});

function createInterceptor(getFault) {
  return async (config, forwardRequest) => {
    const fault = getFault();
    const response = fault !== 'dropRequest' && (await forwardRequest(config));
    if (fault !== 'none') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return response;
  };
}

const sortById = (events) => [...events].sort((first, second) => first.id.localeCompare(second.id));

async function runSteps(steps) {
  const { member, privileges } = await createMemberWithPrivileges({}, { valueAmount: 500 });
  const faults = ['none', 'none'];
  const phones = await Promise.all(
    faults.map((_fault, index) =>
      startPhone(server, { member, interceptor: createInterceptor(() => faults[index]) }),
    ),
  );
  const syncPhones = () => Promise.all(phones.map(({ account }) => account.syncAccount()));
  await syncPhones();
  const expectedEventById = new Map();

  for (const { phoneIndex, action, fault, targetIndex, isAwaited } of steps) {
    const phone = phones[phoneIndex];
    const visibleEvents = phone.listUsageEvents();
    faults[phoneIndex] = fault;
    if (action === 'use') {
      const privilege = privileges[targetIndex % privileges.length];
      const { id, usageDate } = phone.recordUse(privilege, {
        usageDate: getDateFromToday(-(targetIndex % 40)),
      });
      expectedEventById.set(id, { id, usageDate, privilegeId: privilege.id, isReverted: false });
    } else if (action === 'undo' && visibleEvents.length > 0) {
      const event = visibleEvents[targetIndex % visibleEvents.length];
      phone.revertUse(
        privileges.find(({ id }) => id === event.privilegeId),
        event,
      );
      expectedEventById.get(event.id).isReverted = true;
    } else if (action === 'restart') {
      phones[phoneIndex] = await phone.restartPhone();
    } else {
      phone.account.syncAccount();
    }
    if (isAwaited) await phones[phoneIndex].account.client.get('/me').catch(() => {});
  }

  faults.fill('none');
  while (phones.some((phone) => phone.getChanges().length > 0)) await syncPhones();
  await syncPhones();

  const { items } = await member.client.get('/states');
  const serverEvents = sortById(items.flatMap((state) => state.usageEvents));
  expect(serverEvents).toMatchObject(sortById([...expectedEventById.values()]));
  for (const phone of phones) expect(sortById(phone.listUsageEvents())).toEqual(serverEvents);
}

test('after uses, undos, dropped requests and responses and restarts, both phones equal the server', async () => {
  const stepsArbitrary = array(stepArbitrary, { minLength: 15, maxLength: 30, size: 'max' });
  await assert(asyncProperty(stepsArbitrary, runSteps).afterEach(stopPhones), {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
}, 300_000);
