import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { describeUnchangedRows } from '../../text/imports';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

function CountTile({ label, count, color }) {
  const countText = count.toLocaleString();
  return (
    <Card accessible role="group" aria-label={`${label}: ${countText}`} style={styles.tile}>
      <AppText variant="screenTitle" color={count > 0 ? color : 'muted'}>
        {countText}
      </AppText>
      <AppText variant="small" color="secondary">
        {label}
      </AppText>
    </Card>
  );
}

/** `report` is an `ImportOutput`. `note` follows the count of unchanged rows. */
export function ImportCounts({ report, note }) {
  const sentences = [report.unchangedCount > 0 && describeUnchangedRows(report), note].filter(
    Boolean,
  );
  return (
    <>
      <View style={styles.tiles}>
        <CountTile label="New" count={report.createdCount} color="success" />
        <CountTile label="Updated" count={report.updatedCount} color="accent" />
        <CountTile label="Problems" count={report.skippedCount} color="urgent" />
      </View>
      {sentences.length > 0 && (
        <AppText variant="small" color="secondary">
          {sentences.join(' ')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, minWidth: '30%' },
});
