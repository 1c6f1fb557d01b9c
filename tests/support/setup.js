import { format } from 'node:util';

const consoleMessages = [];

beforeEach(() => {
  // Real responses update the tree at any time, so the tests wait for what they expect.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const method of ['warn', 'error']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`The test logged warnings:\n${messages.join('\n')}`);
});
