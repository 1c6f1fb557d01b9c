import { RowSwitchField } from './ChoiceFields';
import { FieldRow } from './FieldRow';
import { useFieldLimits } from './rowFormContext';
import { buildNumberRules, RowTextField } from './TextFields';
import { normalizeCurrency, parseValueAmount } from '../../domain/editorForms';
import { formatAmountInput, formatMoney } from '../../domain/money';
import { EDITOR_MESSAGE_BY_CODE } from '../../text/editorErrors';
import { findLimitError } from '../forms/fieldRules';

const EXAMPLE_AMOUNT = 1250;

export function ValueFields() {
  const amountLimits = useFieldLimits('valueAmount');
  const currencyLimits = { ...useFieldLimits('currency'), isRequired: true };
  const isCurrencyValid = (text) => !findLimitError(currencyLimits, normalizeCurrency(text));

  /** The currency decides how many decimals an amount has, so its own error comes first. */
  function validateAmount(text, values) {
    if (!isCurrencyValid(values.currency)) return true;
    const currency = normalizeCurrency(values.currency);
    return buildNumberRules(
      amountLimits,
      (amountText) => parseValueAmount(amountText, currency),
      `Enter an amount such as ${formatAmountInput(EXAMPLE_AMOUNT, currency)}.`,
      { less_than_equal: `Enter ${formatMoney(amountLimits.maximum, currency)} or less.` },
    ).validate(text);
  }

  const validateCurrency = (text, { valueAmount }) =>
    valueAmount.trim() === '' || isCurrencyValid(text) || EDITOR_MESSAGE_BY_CODE.unknown_currency;

  return (
    <>
      <FieldRow>
        <RowTextField
          name="valueAmount"
          nextName="currency"
          placeholder="Optional"
          keyboardType="decimal-pad"
          rules={{ validate: validateAmount }}
        />
        <RowTextField
          name="currency"
          placeholder="Such as USD"
          autoCapitalize="characters"
          autoCorrect={false}
          rules={{ validate: validateCurrency, deps: 'valueAmount' }}
        />
      </FieldRow>
      <RowSwitchField
        name="isCredit"
        dependentName="valueAmount"
        subtitle="The value is a credit for the whole period, not the worth of one use"
      />
    </>
  );
}
