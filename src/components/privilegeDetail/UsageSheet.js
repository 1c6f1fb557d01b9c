import { useForm, useWatch } from 'react-hook-form';

import { findEarliestDate } from '../../domain/calendarDates';
import { formatAmountInput, formatMoney, parseAmountInput } from '../../domain/money';
import { evaluateOnDate, findAmountError, findUsageDateError } from '../../domain/usageEntry';
import { joinDetails } from '../../text/counts';
import { describeFieldError } from '../../text/errors';
import { describePeriod, describeWeekdays } from '../../text/privilegeDetail';
import { FormDateField, FormTextField } from '../forms/FormFields';
import { FormSheet } from '../forms/UnsavedInput';
import { Button } from '../ui/Button';

function validateDate(benefit, usageDate) {
  const code = findUsageDateError(benefit, usageDate);
  if (!code) return true;
  const messageByCode = {
    period_exhausted: "You've already used it up for that period.",
    outside_period: "This benefit couldn't be used on that date.",
    invalid_weekday: `It's valid only on ${describeWeekdays(benefit.privilege)}.`,
  };
  return messageByCode[code] ?? describeFieldError({ code });
}

function validateAmount(benefit, { usageDate, amountText }) {
  const { currency } = benefit.privilege;
  const { remainingAmount } = evaluateOnDate(benefit, usageDate);
  const code = findAmountError(parseAmountInput(amountText, currency), remainingAmount);
  // A date that cannot be used has no balance to compare with, and shows its own error.
  if (!code || findUsageDateError(benefit, usageDate)) return true;
  const messageByCode = {
    invalid_amount: `Enter an amount like ${formatAmountInput(remainingAmount, currency)}.`,
    zero_amount: 'Enter an amount above zero.',
    above_balance: `That's more than the ${formatMoney(remainingAmount, currency)} left.`,
  };
  return messageByCode[code];
}

function formatBalanceInput(benefit, usageDate) {
  const { remainingAmount } = evaluateOnDate(benefit, usageDate);
  return remainingAmount ? formatAmountInput(remainingAmount, benefit.privilege.currency) : '';
}

function describeBalance(benefit, usageDate) {
  if (findUsageDateError(benefit, usageDate)) return null;
  const evaluation = evaluateOnDate(benefit, usageDate);
  return joinDetails(
    `${formatMoney(evaluation.remainingAmount, benefit.privilege.currency)} available`,
    describePeriod(evaluation, benefit.today),
  );
}

/** Asks for the date of a use and, for a credit, the amount. `onSave` gets `{usageDate, amount}`. */
export function UsageSheet({ benefit, initialDate, onSave, onClose }) {
  const { privilege, today } = benefit;
  const { control, formState, getFieldState, handleSubmit, resetField } = useForm({
    defaultValues: { usageDate: initialDate, amountText: formatBalanceInput(benefit, initialDate) },
  });
  const chosenDate = useWatch({ control, name: 'usageDate' });

  function updateDefaultAmount({ target: { value: usageDate } }) {
    if (getFieldState('amountText').isDirty) return;
    resetField('amountText', { defaultValue: formatBalanceInput(benefit, usageDate) });
  }

  const saveUse = handleSubmit(({ usageDate, amountText }) => {
    const amount = privilege.isCredit ? parseAmountInput(amountText, privilege.currency) : null;
    onSave({ usageDate, amount });
    onClose();
  });

  return (
    <FormSheet
      title={privilege.isCredit ? 'How much did you use?' : 'When did you use it?'}
      subtitle={privilege.title}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      {privilege.isCredit && (
        <FormTextField
          control={control}
          name="amountText"
          rules={{ validate: (_amountText, values) => validateAmount(benefit, values) }}
          label={`Amount (${privilege.currency})`}
          hint={describeBalance(benefit, chosenDate)}
          icon="cash-outline"
          keyboardType="decimal-pad"
          returnKeyType="done"
          selectTextOnFocus
          onSubmitEditing={saveUse}
        />
      )}
      <FormDateField
        control={control}
        name="usageDate"
        rules={{
          validate: (usageDate) => validateDate(benefit, usageDate),
          onChange: updateDefaultAmount,
        }}
        label="Date used"
        minDate={benefit.firstUsableDate}
        maxDate={findEarliestDate(today, benefit.effectiveEndDate)}
      />
      <Button icon="checkmark" label="Save" onPress={saveUse} />
    </FormSheet>
  );
}
