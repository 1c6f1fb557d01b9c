import { useState } from 'react';

import { ImportPreview } from '../../components/imports/ImportPreview';
import { ImportResult } from '../../components/imports/ImportResult';
import { ImportSetup } from '../../components/imports/ImportSetup';
import { useConfirmImport, useImportPreview } from '../../queries/imports';
import { showToast } from '../../store/toastStore';
import { describeImportFailure, describeImportResult } from '../../text/imports';

export function ImportScreen({ navigation, route }) {
  const [target, setTarget] = useState({
    resource: 'branches',
    organization: null,
    ...route.params,
  });
  const preview = useImportPreview();
  const confirmation = useConfirmImport();
  const title = `Import ${target.resource}`;

  function previewDraft(draft) {
    confirmation.reset();
    preview.mutate(draft);
  }

  const previewFile = (file) => previewDraft({ ...target, file });

  function restartImport() {
    confirmation.reset();
    preview.reset();
  }

  /** The server finishes an import after the editor has left, so a toast reports the outcome. */
  async function confirmImport() {
    const toast = await confirmation.mutateAsync(preview.draft).then(
      (report) => ({ message: describeImportResult(target.resource, report) }),
      (error) => ({ message: describeImportFailure(error), isError: true }),
    );
    if (!navigation.isFocused()) showToast(toast);
  }

  if (!preview.draft) {
    return (
      <ImportSetup
        title={title}
        target={target}
        onChangeTarget={setTarget}
        onPickFile={previewFile}
      />
    );
  }
  if (confirmation.isSuccess) {
    return (
      <ImportResult
        title={title}
        draft={preview.draft}
        report={confirmation.data}
        onRestart={restartImport}
        onDone={() => navigation.goBack()}
      />
    );
  }
  return (
    <ImportPreview
      title={title}
      preview={preview}
      confirmation={confirmation}
      onChangeDraft={previewDraft}
      onPickFile={previewFile}
      onRestart={restartImport}
      onConfirm={confirmImport}
    />
  );
}
