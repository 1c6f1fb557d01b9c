import { useEffect, useState } from 'react';

import { useServices } from '../services/context';

const UPDATE_INTERVAL_MILLISECONDS = 60_000;

/** Returns the time in milliseconds, updated each minute and on foreground. */
export function useCurrentTime() {
  const { device } = useServices();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setNow(Date.now());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MILLISECONDS);
    const unsubscribe = device.subscribeToForeground(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [device]);

  return now;
}
