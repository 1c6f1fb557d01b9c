import { formatAmountInput, formatMoney, parseAmountInput } from './money';

test.each([
  ['4.65', 'USD', 465],
  ['4,65', 'USD', 465],
  [' 4,6 ', 'USD', 460],
  ['.5', 'USD', 50],
  ['500', 'JPY', 500],
  ['1.234', 'KWD', 1234],
])('%j in %s is %d minor units', (text, currency, expectedAmount) => {
  expect(parseAmountInput(text, currency)).toBe(expectedAmount);
});

test.each([
  ['', 'USD'],
  ['.', 'USD'],
  ['-4', 'USD'],
  ['four', 'USD'],
  ['1,234', 'USD'],
  ['5.5', 'JPY'],
])('%j in %s is not an amount', (text, currency) => {
  expect(parseAmountInput(text, currency)).toBeNull();
});

test.each([
  [535, 'USD', /5[.,]35/],
  [535, 'JPY', /535/],
  [5350, 'KWD', /5[.,]350/],
])('%d in %s is shown with the decimals of its currency', (amount, currency, expectedPattern) => {
  expect(formatMoney(amount, currency)).toMatch(expectedPattern);
});

test('a whole amount is shown without a fraction', () => {
  expect(formatMoney(2500, 'USD').replace(/\D/g, '')).toBe('25');
});

test.each(['USD', 'JPY', 'KWD'])('an amount in %s survives its input text', (currency) => {
  expect(parseAmountInput(formatAmountInput(1234567, currency), currency)).toBe(1234567);
});
