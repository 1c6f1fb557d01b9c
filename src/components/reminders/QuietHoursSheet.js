import { useState } from 'react';

import { useProfile, useSaveProfile } from '../../queries/profile';
import { describeError } from '../../text/errors';
import { FormSheet } from '../forms/UnsavedInput';
import { Button } from '../ui/Button';
import { TimeField } from '../ui/DateField';
import { ErrorBanner } from '../ui/ErrorBanner';
import { RowGroup, SwitchRow } from '../ui/ListRow';

const DEFAULT_HOURS = { quietStart: '22:00', quietEnd: '08:00' };
const DISABLED_HOURS = { quietStart: '00:00', quietEnd: '00:00' };

export function hasQuietHours({ quietStart, quietEnd }) {
  return quietStart !== quietEnd;
}

export function QuietHoursSheet({ onClose }) {
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const wasEnabled = hasQuietHours(profile);
  const initialHours = wasEnabled ? profile : DEFAULT_HOURS;
  const [isEnabled, setIsEnabled] = useState(wasEnabled);
  const [quietStart, setQuietStart] = useState(initialHours.quietStart);
  const [quietEnd, setQuietEnd] = useState(initialHours.quietEnd);

  const isInvalid = isEnabled && quietStart === quietEnd;
  const isDirty =
    isEnabled !== wasEnabled ||
    quietStart !== initialHours.quietStart ||
    quietEnd !== initialHours.quietEnd;
  const saveHours = () =>
    saveProfile.mutate(isEnabled ? { quietStart, quietEnd } : DISABLED_HOURS, {
      onSuccess: onClose,
    });

  return (
    <FormSheet
      title="Quiet hours"
      subtitle="Reminders come at 10:00. If that's in your quiet hours, they wait until the end."
      isDirty={isDirty}
      onClose={onClose}
    >
      <RowGroup>
        <SwitchRow
          icon="moon-outline"
          title="Use quiet hours"
          value={isEnabled}
          onValueChange={setIsEnabled}
        />
      </RowGroup>
      {isEnabled && (
        <>
          <TimeField label="From" value={quietStart} onChange={setQuietStart} />
          <TimeField
            label="Until"
            value={quietEnd}
            onChange={setQuietEnd}
            error={isInvalid ? "Choose a time that's different from the start." : undefined}
          />
        </>
      )}
      <ErrorBanner message={saveProfile.error && describeError(saveProfile.error)} />
      <Button
        label="Save"
        isDisabled={isInvalid}
        isLoading={saveProfile.isPending}
        onPress={saveHours}
      />
    </FormSheet>
  );
}
