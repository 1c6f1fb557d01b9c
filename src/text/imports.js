/** The words of the spreadsheet import. A `report` is an `ImportOutput`. */
import { formatCount } from './counts';
import { formatDate } from './dates';
import { RESOURCE_LABELS } from './editorLabels';
import { describeError } from './errors';
import { countChangedRows, MAX_FILE_MEGABYTES } from '../domain/imports';

const LEADING_NUMBER_PAIR = /^0?([1-9]\d?)\D+0?([1-9]\d?)\D/;

export const FILE_TOO_LARGE_MESSAGE = `The file is larger than ${MAX_FILE_MEGABYTES} MB. Split it into smaller files.`;

export const IMPORT_TEXTS = {
  branches: {
    requiredColumns: 'a name, an address, a latitude and a longitude',
    effect: 'New branches are published at once.',
    result: 'New branches are published.',
  },
  privileges: {
    requiredColumns: 'a title, a start date and an offer link',
    effect: 'New privileges arrive as drafts. Updated ones keep their status.',
    result: 'New privileges stay drafts until you publish them.',
  },
};

/** Returns why the file itself was refused, or undefined if `error` has another cause. */
export function describeFileRefusal({ status, fieldErrors }) {
  const { message } = fieldErrors?.file ?? fieldErrors?.columnMapping ?? {};
  if (message || status !== 413) return message;
  return 'The file is larger than the server accepts. Split it into smaller files.';
}

/** Without a response, the server may or may not have committed the rows. */
export function describeImportFailure(error) {
  return error.isConnectionError
    ? 'The connection was lost. Try again: no row is added twice.'
    : `The import didn't finish. ${describeFileRefusal(error) ?? describeError(error)}`;
}

/** Returns "Import 410 rows, skip 2". */
export function describeImportAction(report) {
  const rowCount = countChangedRows(report);
  if (rowCount === 0) return 'Nothing to import';
  const action = `Import ${formatCount(rowCount, 'row')}`;
  return report.skippedCount > 0
    ? `${action}, skip ${report.skippedCount.toLocaleString()}`
    : action;
}

/** Returns "410 branches imported". */
export function describeImportResult(resource, report) {
  const rowCount = countChangedRows(report);
  if (rowCount === 0) return 'No rows changed';
  return `${formatCount(rowCount, RESOURCE_LABELS[resource].noun, resource)} imported`;
}

export function describeUnchangedRows({ unchangedCount }) {
  return `${formatCount(unchangedCount, 'row is', 'rows are')} already up to date.`;
}

/** Returns "1 Feb". `formatDate` leaves the year out for the date that it is given as today. */
function formatDayOfMonth(day, month) {
  const calendarDate = `2000-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return formatDate(calendarDate, calendarDate);
}

/** An `example` that is no date in either order, such as 00/02/2027, gets no readings. */
function listDateOrders({ example }) {
  const [, first, second] = LEADING_NUMBER_PAIR.exec(example) ?? [];
  return [
    { value: 'day_first', label: 'Day first', detail: first && formatDayOfMonth(first, second) },
    {
      value: 'month_first',
      label: 'Month first',
      detail: first && formatDayOfMonth(second, first),
    },
  ];
}

/** Each function takes the `params` of that field's error, and returns the possible answers. */
export const LIST_ANSWERS_BY_FIELD = { dateOrder: listDateOrders };
