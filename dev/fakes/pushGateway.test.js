import { createFakeDevice } from './device';
import { createFakePushGateway } from './pushGateway';
import { createFakeStorage } from './storage';
import { createAccountStorage } from '../../src/store/accountStorage';
import { saveFireTimes } from '../../src/store/notificationLog';

const FIRE_AT = '2027-03-10T10:00:00Z';

function createGateway() {
  jest.useFakeTimers({ now: Date.parse('2027-03-10T10:01:00Z') });
  jest.spyOn(console, 'log').mockImplementation(() => {});
  const services = { device: createFakeDevice({ timeZone: 'UTC' }), storage: createFakeStorage() };
  const showNotification = jest.fn();
  const gateway = createFakePushGateway(services, showNotification);
  const sendEvent = () => gateway.send('member', 'Ends tomorrow', 'Museum pass', FIRE_AT);
  return { storage: services.storage, showNotification, sendEvent };
}

test('a repeated event is shown once, under the identifier of its date', async () => {
  const { showNotification, sendEvent } = createGateway();

  await Promise.all([sendEvent(), sendEvent()]);

  expect(showNotification.mock.calls).toEqual([
    [{ id: 'reminder-2027-03-10', title: 'Ends tomorrow', body: 'Museum pass' }],
  ]);
});

test('an event for a date that the phone has notified is only logged', async () => {
  const { storage, showNotification, sendEvent } = createGateway();
  await saveFireTimes(createAccountStorage(storage, 'member'), {
    '2027-03-10': Date.parse(FIRE_AT),
  });

  await sendEvent();

  expect(console.log).toHaveBeenCalledWith(expect.stringContaining('Ends tomorrow'));
  expect(showNotification).not.toHaveBeenCalled();
});
