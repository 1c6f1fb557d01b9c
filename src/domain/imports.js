/** A `table` is an `ImportColumnsOutput`: a file's columns and the fields that they map to. */

export const MAX_FILE_MEGABYTES = 20;
const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_SLUG_LENGTH = 40;
const SLUG_WORD = /[\p{L}\p{M}\p{N}]+/gu;

export function isFileTooLarge({ size }) {
  return size > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
}

export function getFieldColumns({ columnMapping }, field) {
  return columnMapping[field.name] ?? [];
}

export function setFieldColumns(table, field, columns) {
  return { ...table, columnMapping: { ...table.columnMapping, [field.name]: columns } };
}

/** Returns the required fields that have no column. */
export function listMissingFields(table) {
  return table.fields.filter(
    (field) => field.required && getFieldColumns(table, field).length === 0,
  );
}

export function listUnusedColumns({ columns, columnMapping }) {
  const usedColumns = Object.values(columnMapping).flat();
  return columns.filter((column) => !usedColumns.includes(column));
}

/** @param report An `ImportOutput`. */
export function countChangedRows({ createdCount, updatedCount }) {
  return createdCount + updatedCount;
}

/** Keeps only the letters and digits of `organizationName`, so that it cannot form a path. */
export function buildExportFileName(organizationName, resource, today) {
  const words = organizationName.toLowerCase().match(SLUG_WORD) ?? [];
  const slug = [...words.join('-')].slice(0, MAX_SLUG_LENGTH).join('').replace(/-$/, '');
  return `${[slug, resource, today].filter(Boolean).join('-')}.csv`;
}
