import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { buildSaveRequest, compareEdits, EDITOR_FORMS } from '../../domain/editorForms';
import { useToday } from '../../queries/contexts';
import { useFetchLatestRow, useSaveEditorRow } from '../../queries/editor';
import { showToast } from '../../store/toastStore';
import { EDITOR_MESSAGE_BY_CODE } from '../../text/editorErrors';
import { getRowName } from '../../text/editorLabels';
import { createSubmitHandler } from '../forms/serverErrors';

/**
 * The state of a form that edits `loadedRow`, or else creates a row from `initialValues`.
 *
 * `submitForm({status, resultText})` saves the changed fields, with `status` if it is given.
 */
export function useRowForm(resource, loadedRow, initialValues) {
  const { schemaName, buildValues } = EDITOR_FORMS[resource];
  const today = useToday();
  const saveMutation = useSaveEditorRow(resource);
  const fetchLatestRow = useFetchLatestRow(resource);
  // A background refetch must not advance the version, or a save would overwrite unseen changes.
  const [savedRow, setSavedRow] = useState(loadedRow);
  const [lastAction, setLastAction] = useState(null);
  const [conflict, setConflict] = useState(null);
  const form = useForm({
    mode: 'onTouched',
    defaultValues: { ...buildValues(savedRow ?? {}, today), ...initialValues },
  });

  /** Puts the editor's own edits on top of the newest row, and saves nothing yet. */
  async function rebaseForm() {
    const { row, changes } = await fetchLatestRow(savedRow);
    const { edits, conflictingNames } = compareEdits(resource, form.getValues(), savedRow, row);
    form.reset(buildValues(row), { keepFieldsRef: true });
    for (const [name, value] of Object.entries(edits)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    setSavedRow(row);
    setConflict({ changes, conflictingNames });
  }

  async function saveValues(values, { status, resultText }) {
    try {
      const request = buildSaveRequest(resource, values, savedRow);
      const row = await saveMutation.mutateAsync({ ...request, status });
      showToast({ message: `“${getRowName(row)}” ${resultText}` });
    } catch (error) {
      if (error.code !== 'version_conflict') throw error;
      await rebaseForm();
    }
  }

  function submitForm(action) {
    setConflict(null);
    setLastAction(action);
    const saveWithAction = (values) => saveValues(values, action);
    return createSubmitHandler(form, saveWithAction, EDITOR_MESSAGE_BY_CODE)();
  }

  return {
    resource,
    schemaName,
    form,
    savedRow,
    isSaved: saveMutation.isSuccess,
    lastAction,
    submitForm,
    conflict,
    dismissConflict: () => setConflict(null),
  };
}
