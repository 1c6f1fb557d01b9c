import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  buildUpdateRequest,
  compareCreatedRow,
  compareEdits,
  EDITOR_FORMS,
} from '../../domain/editorForms';
import { useToday } from '../../queries/contexts';
import { useFetchLatestRow, useSaveEditorRow } from '../../queries/editor';
import { useServices } from '../../services/context';
import { showToast } from '../../store/toastStore';
import { describeOtherOrganization, EDITOR_MESSAGE_BY_CODE } from '../../text/editorErrors';
import { describeSaveResult } from '../../text/editorLabels';
import { createSubmitHandler } from '../forms/serverErrors';

/**
 * The state of a form that edits `loadedRow`, or else creates a row from `initialValues`.
 *
 * `submitForm({label, status})` saves the changed fields, with `status` if it is given.
 */
export function useRowForm(resource, loadedRow, initialValues) {
  const { schemaName, hasDrafts, buildValues, buildBody } = EDITOR_FORMS[resource];
  const { device } = useServices();
  const today = useToday();
  const saveMutation = useSaveEditorRow(resource);
  const fetchLatestRow = useFetchLatestRow(resource);
  // A background refetch must not advance the version, or a save would overwrite unseen changes.
  const [savedRow, setSavedRow] = useState(loadedRow);
  // Every attempt to create the row sends this ID, so that a repeat cannot make a second row.
  const [newRowId, setNewRowId] = useState(() => device.generateId());
  const [lastAction, setLastAction] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const [conflict, setConflict] = useState(null);
  const form = useForm({
    mode: 'onTouched',
    defaultValues: { ...buildValues(savedRow ?? {}, today), ...initialValues },
  });

  /** Continues from the newer `row`, with the editor's unsaved `edits` on top. */
  function rebaseForm(row, edits) {
    form.reset(buildValues(row), { keepFieldsRef: true });
    for (const [name, value] of Object.entries(edits)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    setSavedRow(row);
  }

  async function sendRequest(request, status) {
    const row = await saveMutation.mutateAsync({ ...request, status });
    const previousStatus = savedRow?.status ?? (hasDrafts ? 'draft' : 'published');
    showToast({ message: describeSaveResult(previousStatus, row) });
  }

  async function updateRow(baseRow, status) {
    try {
      await sendRequest(buildUpdateRequest(resource, form.getValues(), baseRow), status);
    } catch (error) {
      if (error.code !== 'version_conflict') throw error;
      const { row, changes } = await fetchLatestRow(baseRow);
      const { edits, conflictingNames } = compareEdits(resource, form.getValues(), baseRow, row);
      rebaseForm(row, edits);
      setConflict({ changes, conflictingNames });
    }
  }

  /** An earlier attempt created the row, but its response was lost. */
  async function updateCreatedRow(status) {
    const { row, changes } = await fetchLatestRow({ id: newRowId, version: 1 });
    const values = form.getValues();
    if (row.orgId !== values.organization?.id) {
      setNewRowId(device.generateId());
      form.setError('root', { message: describeOtherOrganization(row, values.organization) });
      return;
    }
    const { edits, conflictingNames } = compareCreatedRow(resource, values, row, changes);
    rebaseForm(row, edits);
    if (changes.length > 0) setConflict({ changes, conflictingNames });
    else await updateRow(row, status);
  }

  async function createRow(status) {
    try {
      await sendRequest({ id: newRowId, ...buildBody(form.getValues()) }, status);
    } catch (error) {
      if (error.code !== 'duplicate_id') throw error;
      await updateCreatedRow(status);
    }
  }

  async function submitForm(action) {
    const saveRow = () =>
      savedRow ? updateRow(savedRow, action.status) : createRow(action.status);
    setConflict(null);
    setLastAction(action);
    // `rebaseForm` resets `formState.isSubmitting` while the save continues.
    setIsSaving(true);
    await createSubmitHandler(form, saveRow, EDITOR_MESSAGE_BY_CODE)().finally(() =>
      setIsSaving(false),
    );
  }

  return {
    resource,
    schemaName,
    form,
    savedRow,
    isSaving,
    isSaved: saveMutation.isSuccess,
    lastAction,
    submitForm,
    conflict,
    dismissConflict: () => setConflict(null),
  };
}
