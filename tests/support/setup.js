import { globalAgent } from 'node:http';
import { format } from 'node:util';

import { timeoutManager } from '@tanstack/react-query';

// A cancelled query keeps the timer of its retry delay, which would hold Jest's worker open.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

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

// Each test file loads its own axios, which would add its listeners to the same idle sockets.
afterAll(() => globalAgent.destroy());
