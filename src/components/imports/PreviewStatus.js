import { ActivityIndicator, StyleSheet } from 'react-native';

import { ImportCounts } from './ImportCounts';
import { SPACING } from '../../constants/spacing';
import { countChangedRows, isFileTooLarge, listMissingFields } from '../../domain/imports';
import { describeFileRefusal, FILE_TOO_LARGE_MESSAGE, IMPORT_TEXTS } from '../../text/imports';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/QueryState';
import { useColors } from '../ui/theme';

function ProgressCard() {
  const colors = useColors();
  return (
    <Card accessible aria-busy aria-live="polite" style={styles.progress}>
      <ActivityIndicator color={colors.accent} />
      <AppText variant="bodyStrong" align="center">
        Checking the rows…
      </AppText>
      <AppText variant="small" color="secondary" align="center">
        A large file can take a minute.
      </AppText>
    </Card>
  );
}

function MissingColumnsBanner({ table }) {
  const labels = listMissingFields(table).map(({ label }) => label);
  if (labels.length === 0) return null;
  return (
    <Banner
      tone="urgent"
      icon="alert-circle"
      title={`No column for ${labels.join(', ')}`}
      message="Choose the columns below, or add them to the file."
    />
  );
}

/** The outcome of the latest dry run of `preview`, which comes from `useImportPreview`. */
export function PreviewStatus({ preview, onPickFile }) {
  const { draft, report, error } = preview;
  const refusal = isFileTooLarge(draft.file)
    ? FILE_TOO_LARGE_MESSAGE
    : error && describeFileRefusal(error);
  if (refusal) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="urgent"
        title="This file can't be imported"
        message={refusal}
        action={{ label: 'Choose another file', onPress: onPickFile }}
      />
    );
  }
  if (error) return <ErrorState error={error} onRetry={() => preview.mutate(draft)} />;
  if (preview.isPending) return <ProgressCard />;
  if (!report) return draft.table && <MissingColumnsBanner table={draft.table} />;
  const note = countChangedRows(report) > 0 && IMPORT_TEXTS[draft.resource].effect;
  return <ImportCounts report={report} note={note} />;
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xl },
});
