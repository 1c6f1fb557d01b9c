import { describeReviewCounts } from './review';

test.each([
  [2, 1, 5, '2 member reports to review'],
  [0, 1, 5, '1 suggestion to review'],
  [0, 0, 5, '5 privileges to review'],
  [0, 0, 0, null],
])(
  '%i reports, %i suggestions and %i unverified privileges give the banner %j',
  (reportCount, suggestionCount, unverifiedCount, expected) => {
    expect(describeReviewCounts({ reportCount, suggestionCount, unverifiedCount })).toBe(expected);
  },
);
