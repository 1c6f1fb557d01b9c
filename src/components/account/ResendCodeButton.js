import { useEffect, useState } from 'react';

import { ApiError } from '../../api/client';
import { showToast } from '../../store/toastStore';
import { ACCOUNT_MESSAGE_BY_CODE } from '../../text/accountErrors';
import { formatCount } from '../../text/counts';
import { describeError } from '../../text/errors';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { useAsyncAction } from '../ui/QueryState';

const TICK_MILLISECONDS = 1000;

/** Reads the clock on each tick, since timers pause while the member is in the mail or SMS app. */
function useCountdown(initialSeconds) {
  const [countdown, setCountdown] = useState({ totalSeconds: initialSeconds });
  const [secondsLeft, setSecondsLeft] = useState(initialSeconds);

  useEffect(() => {
    const endTime = Date.now() + countdown.totalSeconds * 1000;
    const timer = setInterval(() => {
      const seconds = Math.max(0, Math.round((endTime - Date.now()) / 1000));
      setSecondsLeft(seconds);
      if (seconds === 0) clearInterval(timer);
    }, TICK_MILLISECONDS);
    return () => clearInterval(timer);
  }, [countdown]);

  function restartCountdown(totalSeconds) {
    setCountdown({ totalSeconds });
    setSecondsLeft(totalSeconds);
  }

  return [secondsLeft, restartCountdown];
}

/** @param props.requestCode Resolves with `{resendAfterSeconds}`. */
export function ResendCodeButton({ resendAfterSeconds, requestCode, onResent }) {
  const [secondsLeft, restartCountdown] = useCountdown(resendAfterSeconds);
  const [errorMessage, setErrorMessage] = useState(null);
  const [isResending, resendCode] = useAsyncAction(async () => {
    setErrorMessage(null);
    try {
      restartCountdown((await requestCode()).resendAfterSeconds);
      onResent();
      showToast({ message: 'A new code is on its way.' });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      setErrorMessage(describeError(error, ACCOUNT_MESSAGE_BY_CODE));
    }
  });

  if (secondsLeft > 0) {
    return (
      <AppText variant="small" color="muted" align="center">
        You can ask for a new code in {formatCount(secondsLeft, 'second')}.
      </AppText>
    );
  }
  return (
    <>
      <ErrorBanner message={errorMessage} />
      <Button
        variant="text"
        icon="refresh"
        label="Send a new code"
        isLoading={isResending}
        onPress={resendCode}
      />
    </>
  );
}
