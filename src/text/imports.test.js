import { formatDate } from './dates';
import { describeFileRefusal, LIST_ANSWERS_BY_FIELD } from './imports';

const listReadings = (example) =>
  LIST_ANSWERS_BY_FIELD.dateOrder({ example }).map(({ detail }) => detail);

test.each(['01/10/2027', '1.10.27', '1 - 10 - 2027 09:30'])(
  'the date question shows both readings of %s, day first',
  (example) => {
    const expected = ['2027-10-01', '2027-01-10'].map((date) => formatDate(date, date));

    expect(listReadings(example)).toEqual(expected);
  },
);

test.each(['00/02/2027', '01/00/2027', '٠١/٠٢/٢٠٢٧'])(
  'the date question shows no reading of %s',
  (example) => {
    expect(listReadings(example)).toEqual([undefined, undefined]);
  },
);

test("a proxy's 413 without field errors is a refusal of the file", () => {
  expect(describeFileRefusal({ status: 413, fieldErrors: {} })).toMatch(/larger than the server/);
});
