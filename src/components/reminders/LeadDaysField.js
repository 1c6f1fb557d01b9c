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
      <MultipleChipGroup
        options={OPTIONS}
        values={profile.reminderLeadDays}
        onChange={changeLeadDays}
        chipStyle={styles.chip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md, paddingVertical: SPACING.md },
  chip: { flexGrow: 1, flexBasis: 0, paddingHorizontal: 0 },
});
