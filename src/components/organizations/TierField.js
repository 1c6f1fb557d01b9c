import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { listTierPrivileges } from '../../domain/organizations';
import { useToday } from '../../queries/contexts';
import { formatCount } from '../../text/counts';
import { Field } from '../ui/Field';
import { RadioOption } from '../ui/RadioOption';

/** The required `tier` of a form: one option for each tier, with its number of benefits. */
export function TierField({ control, organization }) {
  const today = useToday();
  const { field, fieldState } = useController({
    control,
    name: 'tier',
    rules: { validate: (tier) => organization.tiers.includes(tier) || 'Choose your tier.' },
  });
  return (
    <Field error={fieldState.error?.message}>
      <View role="radiogroup" aria-label="Tier" style={styles.options}>
        {organization.tiers.map((tier) => (
          <RadioOption
            key={tier}
            label={tier}
            detail={formatCount(listTierPrivileges(organization, tier, today).length, 'benefit')}
            isSelected={tier === field.value}
            onPress={() => field.onChange(tier)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});
