import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { LEAD_DAY_OPTIONS } from '../../domain/reminders';
import { useProfile, useUpdateProfile } from '../../queries/profile';
import { showToast } from '../../store/toastStore';
import { formatCount } from '../../text/counts';
import { AppText } from '../ui/AppText';
import { MultipleChipGroup } from '../ui/Chip';

const OPTIONS = LEAD_DAY_OPTIONS.map((dayCount) => ({
  value: dayCount,
  label: String(dayCount),
  'aria-label': `${formatCount(dayCount, 'day')} before`,
}));

export function LeadDaysField() {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();

  function changeLeadDays(reminderLeadDays) {
    if (reminderLeadDays.length > 0) updateProfile.mutate({ reminderLeadDays });
    else showToast({ message: 'Keep at least one day, so nothing ends without a reminder.' });
  }

  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">Days before a benefit ends</AppText>
      <View style={styles.chips}>
        <MultipleChipGroup
          options={OPTIONS}
          values={profile.reminderLeadDays}
          onChange={changeLeadDays}
          chipStyle={styles.chip}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md, paddingVertical: SPACING.md },
  // Five targets of 44 points need 2 more than the card has on a screen of 320.
  chips: { marginHorizontal: -1 },
  chip: { flexGrow: 1, flexBasis: 0, paddingHorizontal: 0 },
});
