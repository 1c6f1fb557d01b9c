import { useEffect, useState } from 'react';

import { getDateInTimeZone } from '../../domain/calendarDates';
import { TodayContext } from '../../queries/contexts';
import { useServices } from '../../services/context';

const MILLISECONDS_PER_MINUTE = 60_000;

function readToday(device) {
  return getDateInTimeZone(new Date(), device.getTimeZone());
}

/** Checks the date on each full minute and on foreground, which covers midnight and travel. */
export function TodayProvider({ children }) {
  const { device } = useServices();
  const [today, setToday] = useState(() => readToday(device));

  useEffect(() => {
    let timer;
    function updateToday() {
      clearTimeout(timer);
      setToday(readToday(device));
      timer = setTimeout(
        updateToday,
        MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE),
      );
    }
    updateToday();
    const unsubscribe = device.subscribeToForeground(updateToday);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [device]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
