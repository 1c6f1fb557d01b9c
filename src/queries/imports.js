/**
 * A `draft` is an import that is not confirmed yet:
 * `{resource, organization, file, table?, questions?, answers?}`. `questions` holds the server's
 * field errors and `answers` the editor's values, both by the name of the request field.
 *
 * Previews are mutations, so that no retry, focus or invalidation uploads the file again.
 */
import { useMutation } from '@tanstack/react-query';

import { useAccount, useToday } from './contexts';
import { invalidateCatalogQueries } from './editor';
import { detectColumns, fetchExportFile, importFile } from '../api/imports';
import { buildExportFileName, isFileTooLarge, listMissingFields } from '../domain/imports';
import { useServices } from '../services/context';

function sendDraft(client, { resource, organization, file, table, answers }, { dryRun }) {
  return importFile(client, resource, file, {
    orgId: organization.id,
    dryRun,
    columnMapping: table?.columnMapping,
    ...answers,
  });
}

/** Another column mapping can make a question obsolete before it is answered. */
function selectAnsweredQuestions({ questions = {}, answers = {} }) {
  return Object.fromEntries(Object.entries(questions).filter(([name]) => name in answers));
}

/** Resolves with `{draft, report}`. There is no `report` while the draft needs the editor's input. */
async function previewDraft(client, draft) {
  if (isFileTooLarge(draft.file)) return { draft };
  if (draft.table && listMissingFields(draft.table).length > 0) return { draft };
  try {
    const report = await sendDraft(client, draft, { dryRun: true });
    const { columns, fields, columnMapping, rowCount } = report;
    const table = { columns, fields, columnMapping, rowCount };
    return { draft: { ...draft, table, questions: selectAnsweredQuestions(draft) }, report };
  } catch (error) {
    const { file, dateOrder } = error.fieldErrors ?? {};
    if (!dateOrder && file?.code !== 'missing_columns') throw error;
    const table = draft.table ?? (await detectColumns(client, draft.resource, draft.file));
    const questions = { ...draft.questions, ...(dateOrder && { dateOrder }) };
    return { draft: { ...draft, table, questions } };
  }
}

/** `mutate(draft)` starts a dry run. `draft` and `report` belong to the latest one. */
export function useImportPreview() {
  const { client } = useAccount();
  const mutation = useMutation({ mutationFn: (draft) => previewDraft(client, draft) });
  return {
    ...mutation,
    draft: mutation.data?.draft ?? mutation.variables,
    report: mutation.data?.report,
  };
}

export function useConfirmImport() {
  const { client, queryClient } = useAccount();
  return useMutation({
    mutationFn: (draft) => sendDraft(client, draft, { dryRun: false }),
    // A request that timed out may still have been committed.
    onSettled() {
      invalidateCatalogQueries(queryClient);
    },
  });
}

export function useShareExport() {
  const { client } = useAccount();
  const { sharing } = useServices();
  const today = useToday();
  return useMutation({
    mutationFn: async ({ resource, organization }) =>
      sharing.shareFile({
        name: buildExportFileName(organization.name, resource, today),
        mimeType: 'text/csv',
        content: await fetchExportFile(client, resource, organization.id),
      }),
  });
}
