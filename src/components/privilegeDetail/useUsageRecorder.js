import { useEffect, useRef, useState } from 'react';

import { formatMoney } from '../../domain/money';
import { useStateActions } from '../../queries/stateActions';
import { useServices } from '../../services/context';
import { showToast } from '../../store/toastStore';
import { formatDate } from '../../text/dates';

const CONFIRMATION_MILLISECONDS = 1_200;

function describeUse({ privilege, today }, { usageDate, amount }) {
  const summary = amount ? `Recorded ${formatMoney(amount, privilege.currency)}` : 'Use recorded';
  return usageDate === today ? summary : `${summary} for ${formatDate(usageDate, today)}`;
}

/**
 * Records uses of `benefit`, each with an Undo toast. `recordUse` ignores calls while
 * `isConfirming`, which is true for a moment after a use, so that a double tap counts once.
 */
export function useUsageRecorder(benefit) {
  const { haptics } = useServices();
  const stateActions = useStateActions();
  const [isConfirming, setIsConfirming] = useState(false);
  // A ref, because the second tap can arrive before the next render.
  const timerRef = useRef(null);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function endConfirmation() {
    clearTimeout(timerRef.current);
    timerRef.current = null;
    setIsConfirming(false);
  }

  function undoUse(usageEvent) {
    endConfirmation();
    stateActions.revertUse(benefit.privilege, usageEvent);
    showToast({ message: 'Use removed' });
  }

  /** @param {{usageDate: string, amount?: number}} usage */
  function recordUse(usage) {
    if (timerRef.current !== null) return;
    timerRef.current = setTimeout(endConfirmation, CONFIRMATION_MILLISECONDS);
    setIsConfirming(true);
    const usageEvent = stateActions.recordUse(benefit.privilege, usage);
    haptics.signalSuccess();
    showToast({
      message: describeUse(benefit, usageEvent),
      action: { label: 'Undo', onPress: () => undoUse(usageEvent) },
    });
  }

  return { isConfirming, endConfirmation, recordUse };
}
