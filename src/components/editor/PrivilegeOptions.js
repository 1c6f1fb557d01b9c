import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  RowChoiceField,
  RowDateField,
  RowMultipleChoiceField,
  RowSwitchField,
} from './ChoiceFields';
import { CampaignField } from './ReferenceFields';
import { useRowFormContext } from './rowFormContext';
import { RowIntegerField, RowTextField } from './TextFields';
import { SPACING } from '../../constants/spacing';
import { useToday } from '../../queries/contexts';
import { listOptions, WEEKDAYS } from '../../text/catalogLabels';
import { Icon } from '../ui/Icon';
import { ListRow, RowGroup } from '../ui/ListRow';

const FIELD_NAMES = [
  'campaignId',
  'channels',
  'renewInterval',
  'renewAnchor',
  'windowDays',
  'validWeekdays',
  'promoCode',
  'requiresEnrollment',
  'verificationDate',
];
const CHANNEL_OPTIONS = [
  { value: 'online', label: 'Online' },
  { value: 'in_store', label: 'In store' },
];
const ANCHOR_OPTIONS = [
  { value: 'valid_from', label: 'Start date' },
  { value: 'membership_start_date', label: 'Joining date' },
  { value: 'birth_date', label: 'Birthday' },
];
const WEEKDAY_OPTIONS = listOptions(WEEKDAYS).map(({ value, label }) => ({
  value: Number(value),
  label,
}));
const INTERVAL_HINTS = {
  weekly: 'The number of weeks in one period.',
  monthly: 'The number of months in one period.',
  yearly: 'The number of years in one period.',
};

function OptionFields() {
  const today = useToday();
  const { form } = useRowFormContext();
  const renewPeriod = useWatch({ control: form.control, name: 'renewPeriod' });
  return (
    <>
      <CampaignField />
      <RowMultipleChoiceField name="channels" options={CHANNEL_OPTIONS} />
      {renewPeriod !== 'none' && (
        <RowIntegerField name="renewInterval" isRequired hint={INTERVAL_HINTS[renewPeriod]} />
      )}
      <RowChoiceField
        name="renewAnchor"
        options={ANCHOR_OPTIONS}
        hint="Members are asked for their joining date or birthday when it is needed."
      />
      <RowIntegerField
        name="windowDays"
        placeholder="The whole period"
        hint="14 limits it to the first 14 days of each period."
      />
      <RowMultipleChoiceField
        name="validWeekdays"
        options={WEEKDAY_OPTIONS}
        hint="With none selected, it is valid every day."
      />
      <RowTextField name="promoCode" placeholder="None" autoCapitalize="none" autoCorrect={false} />
      <RowSwitchField name="requiresEnrollment" />
      <RowDateField
        name="verificationDate"
        maxDate={today}
        placeholder="The day it is published"
        hint="When you last compared it with the organization’s own page."
      />
    </>
  );
}

/** The rare fields of a privilege. They stay mounted while collapsed, so they are still validated. */
export function PrivilegeOptions() {
  const { form } = useRowFormContext();
  const { errors } = useFormState({ control: form.control });
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && FIELD_NAMES.some((name) => errors[name])) setIsExpanded(true);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="options-outline"
          title="More options"
          subtitle="Campaign, channels, custom periods, weekdays, promo code"
          aria-expanded={isExpanded}
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </RowGroup>
      <View style={isExpanded ? styles.expanded : styles.collapsed}>
        <OptionFields />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  expanded: { gap: SPACING.lg },
  collapsed: { display: 'none' },
});
