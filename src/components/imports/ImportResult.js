import { ImportCounts } from './ImportCounts';
import { ProblemList } from './ProblemList';
import { describeImportResult, IMPORT_TEXTS } from '../../text/imports';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ButtonRow, Screen } from '../ui/Screen';

const SKIPPED_ROWS_NOTE = 'Fix the skipped rows and import the file again. Nothing is added twice.';

/** The last step. `report` is the `ImportOutput` of the confirmed `draft`. */
export function ImportResult({ title, draft, report, onRestart, onDone }) {
  const { resource, organization, file } = draft;
  const sentences = [
    `From ${file.name} into ${organization.name}.`,
    report.createdCount > 0 && IMPORT_TEXTS[resource].result,
  ];
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label="Import another" onPress={onRestart} />
      <Button label="Done" onPress={onDone} />
    </ButtonRow>
  );
  return (
    <Screen title={title} footer={footer}>
      <ProblemList title="Skipped rows" problems={report.errors}>
        <EmptyState
          icon="checkmark-circle"
          tone="success"
          title={describeImportResult(resource, report)}
          message={sentences.filter(Boolean).join(' ')}
        />
        <ImportCounts report={report} note={report.skippedCount > 0 && SKIPPED_ROWS_NOTE} />
      </ProblemList>
    </Screen>
  );
}
