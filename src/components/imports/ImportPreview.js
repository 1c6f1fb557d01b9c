import { ColumnMapping } from './ColumnMapping';
import { FileCard } from './FileCard';
import { ImportQuestions } from './ImportQuestions';
import { PreviewStatus } from './PreviewStatus';
import { ProblemList } from './ProblemList';
import { usePickSpreadsheet } from './usePickSpreadsheet';
import { countChangedRows } from '../../domain/imports';
import { describeImportAction, describeImportFailure } from '../../text/imports';
import { UnsavedInputGuard } from '../forms/UnsavedInput';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Screen } from '../ui/Screen';

/** The second step. `preview` and `confirmation` are the mutations of the dry run and the import. */
export function ImportPreview({
  title,
  preview,
  confirmation,
  onChangeDraft,
  onPickFile,
  onRestart,
  onConfirm,
}) {
  const { draft, report } = preview;
  const [, pickFile] = usePickSpreadsheet(onPickFile);
  const isImporting = confirmation.isPending;
  const hasChanges = Boolean(report) && countChangedRows(report) > 0;
  const isUnconfirmed = report ? hasChanges : Boolean(draft.table);

  function answerQuestion(fieldName, value) {
    if (isImporting) return;
    onChangeDraft({ ...draft, answers: { ...draft.answers, [fieldName]: value } });
  }

  const footer = draft.table && (
    <>
      <ErrorBanner message={confirmation.error && describeImportFailure(confirmation.error)} />
      <Button
        label={report ? describeImportAction(report) : 'Import'}
        isDisabled={!hasChanges}
        isLoading={isImporting}
        onPress={onConfirm}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <ProblemList title="Problems" problems={report?.errors}>
        <FileCard
          draft={draft}
          isLocked={isImporting}
          onPickFile={pickFile}
          onRestart={onRestart}
        />
        <PreviewStatus preview={preview} onPickFile={pickFile} />
        <ImportQuestions
          questions={draft.questions}
          answers={draft.answers}
          onAnswer={answerQuestion}
        />
        {draft.table && (
          <ColumnMapping
            table={draft.table}
            isLocked={isImporting}
            onChange={(table) => onChangeDraft({ ...draft, table })}
          />
        )}
      </ProblemList>
      <UnsavedInputGuard
        isActive={isUnconfirmed && !isImporting}
        title="Discard this import?"
        message="You haven't confirmed it yet."
      />
    </Screen>
  );
}
