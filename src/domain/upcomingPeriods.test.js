import { listUpcomingPeriods } from './upcomingPeriods';

function listRanges(fields, anchorDate, today) {
  const privilege = {
    validFrom: anchorDate,
    validTo: null,
    windowDays: null,
    renewInterval: 1,
    ...fields,
  };
  return listUpcomingPeriods(privilege, anchorDate, today, 3).map(
    ({ startDate, endDate }) => `${startDate}/${endDate}`,
  );
}

test('monthly periods from the 31st are clamped to shorter months', () => {
  expect(listRanges({ renewPeriod: 'monthly' }, '2027-01-31', '2027-02-10')).toEqual([
    '2027-01-31/2027-02-27',
    '2027-02-28/2027-03-30',
    '2027-03-31/2027-04-29',
  ]);
});

test('a window that has closed is skipped, and validTo ends the list', () => {
  const fields = { renewPeriod: 'yearly', windowDays: 14, validTo: '2028-01-10' };

  expect(listRanges(fields, '2027-01-01', '2027-06-01')).toEqual(['2028-01-01/2028-01-10']);
});

test('an expired privilege has no periods', () => {
  const fields = { renewPeriod: 'weekly', validTo: '2027-02-01' };

  expect(listRanges(fields, '2027-01-01', '2027-06-01')).toEqual([]);
});
