const TIMER_NAMES = [
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

/** Freezes `Date` at `instant`. Timers stay real, which requests and animations need. */
export function freezeDate(instant) {
  jest.useFakeTimers({ now: new Date(instant), doNotFake: TIMER_NAMES });
}

export function freezeAtLocalNoon(calendarDate) {
  freezeDate(`${calendarDate}T12:00`);
}
