import { createAccountStorage } from './accountStorage';
import { loadMutationQueue } from './mutationQueue';
import { createFakeStorage } from '../../dev/fakes/storage';
import { ApiError } from '../api/client';

const MAX_BACKOFF_MILLISECONDS = 60_000;

const buildChange = (privilegeId) => ({ privilegeId, body: { remind: false }, privilege: {} });
const buildError = (status, fields) => new ApiError({ status, code: 'failure', ...fields });
let storage;

async function loadQueue() {
  const callbackNames = [
    'sendChange',
    'freeStorage',
    'onAnswered',
    'onRejected',
    'onWriteFailed',
    'onUnreadable',
  ];
  const callbacks = Object.fromEntries(
    callbackNames.map((name) => [name, jest.fn(async () => {})]),
  );
  const accountStorage = createAccountStorage(storage, 'ada');
  const queue = await loadMutationQueue({ accountStorage, isForeground: () => true, ...callbacks });
  return {
    ...queue,
    ...callbacks,
    listSentIds: () => callbacks.sendChange.mock.calls.map(([change]) => change.privilegeId),
    listWaitingIds: () => queue.store.getState().changes.map((change) => change.privilegeId),
    enqueueIds: (...ids) => Promise.all(ids.map((id) => queue.enqueueChange(buildChange(id)))),
    startAndSend() {
      queue.startSending();
      return queue.sendChanges();
    },
  };
}

async function loadQueueWithChanges(...privilegeIds) {
  const queue = await loadQueue();
  await queue.enqueueIds(...privilegeIds);
  return queue;
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  storage = createFakeStorage();
});

test('after a restart, changes are sent in order and then leave storage', async () => {
  const ids = [...'abcdefghijkl'];
  await loadQueueWithChanges(...ids);
  const queue = await loadQueue();

  await queue.startAndSend();

  expect(queue.listSentIds()).toEqual(ids);
  expect(storage.valueByKey.size).toBe(0);
});

test('a change is stored before it is sent', async () => {
  const queue = await loadQueue();
  const storedCounts = [];
  queue.sendChange.mockImplementation(async () => storedCounts.push(storage.valueByKey.size));

  queue.enqueueIds('a');
  await queue.startAndSend();

  expect(storedCounts).toEqual([1]);
});

test('no change is sent while another is in flight', async () => {
  const queue = await loadQueueWithChanges('a', 'b');
  queue.sendChange.mockReturnValue(new Promise(() => {}));

  queue.startAndSend();
  queue.sendChanges();
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MILLISECONDS);

  expect(queue.listSentIds()).toEqual(['a']);
});

test.each([
  ['no response', buildError(null)],
  ['a 401', buildError(401)],
  ['a 429', buildError(429)],
  ['a 500', buildError(500)],
  ['an exception that is not an ApiError', new TypeError('state is undefined')],
])('after %s, the change is sent again before the next', async (_name, error) => {
  const queue = await loadQueueWithChanges('a', 'b');
  queue.sendChange.mockRejectedValueOnce(error);

  await queue.startAndSend();
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MILLISECONDS);

  expect(queue.listSentIds()).toEqual(['a', 'a', 'b']);
});

test('a 422 rolls back that change alone', async () => {
  const queue = await loadQueueWithChanges('a', 'b');
  queue.sendChange.mockRejectedValueOnce(buildError(422));

  await queue.startAndSend();

  expect(queue.onRejected.mock.calls).toEqual([[buildChange('a')]]);
  expect(queue.listSentIds()).toEqual(['a', 'b']);
  expect(queue.listWaitingIds()).toEqual([]);
});

test('neither a sync nor a new change sends before Retry-After has passed', async () => {
  const queue = await loadQueueWithChanges('a');
  queue.sendChange.mockRejectedValueOnce(buildError(429, { retryAfterSeconds: 120 }));
  await queue.startAndSend();

  await jest.advanceTimersByTimeAsync(119_000);
  await queue.enqueueIds('b');
  await queue.sendChanges();
  expect(queue.listSentIds()).toEqual(['a']);

  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MILLISECONDS);
  expect(queue.listSentIds()).toEqual(['a', 'a', 'b']);
});

test('a change that cannot be stored is reported, and is still sent', async () => {
  storage.limits.totalByteCount = 0;
  const queue = await loadQueueWithChanges('a');

  await queue.startAndSend();

  expect(queue.onWriteFailed).toHaveBeenCalledTimes(1);
  expect(queue.listSentIds()).toEqual(['a']);
});

test('a change that could not be stored is stored in its position at the next retry', async () => {
  storage.limits.totalByteCount = 0;
  const queue = await loadQueueWithChanges('a');
  storage.limits.totalByteCount = Infinity;
  await queue.enqueueIds('b');
  queue.sendChange.mockRejectedValue(buildError(null));

  await queue.startAndSend();
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MILLISECONDS);

  expect((await loadQueue()).listWaitingIds()).toEqual(['a', 'b']);
});

test('a record whose removal failed is removed with the next', async () => {
  const queue = await loadQueueWithChanges('a', 'b');
  jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('Disk I/O error'));

  await queue.startAndSend();

  expect(storage.valueByKey.size).toBe(0);
});

describe.each([
  ['corrupt', '{"formatVersion": 1, "cha'],
  ['of another version', JSON.stringify({ formatVersion: 2, change: buildChange('b') })],
])('a record that is %s', (_name, value) => {
  const key = 'account/ada/queue/2';
  beforeEach(async () => {
    await loadQueueWithChanges('a', 'b');
    storage.valueByKey.set(key, value);
  });

  test('costs no other change and is not overwritten', async () => {
    const queue = await loadQueueWithChanges('c');

    await queue.startAndSend();

    expect(queue.listSentIds()).toEqual(['a', 'c']);
    expect(storage.valueByKey.get(key)).toBe(value);
  });

  test('is reported at the first start only', async () => {
    expect((await loadQueue()).onUnreadable.mock.calls).toEqual([[1]]);
    expect((await loadQueue()).onUnreadable).not.toHaveBeenCalled();
  });
});
