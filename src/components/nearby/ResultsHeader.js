import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { RADII_KM } from '../../domain/nearby';
import { formatCount } from '../../text/counts';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { SegmentedControl } from '../ui/SegmentedControl';

const RADIUS_OPTIONS = RADII_KM.map((value) => ({ value, label: `${value} km` }));
const MAX_TITLE_FONT_SCALE = 1.3;

export function PrivilegeFilterChip({ benefit, onRemove }) {
  const { title } = benefit.privilege;
  return (
    <Chip
      role="button"
      icon="close"
      label={title}
      aria-label={`Remove filter: ${title}`}
      aria-checked={undefined}
      isSelected
      onPress={onRemove}
      style={styles.chip}
    />
  );
}

/** A filtered list ignores the radius, so `filterChip` replaces that control. */
export function ResultsHeader({ totalCount, radiusKm, onRadiusChange, filterChip }) {
  return (
    <View style={styles.header}>
      <View aria-live="polite" style={styles.title}>
        <AppText role="heading" variant="header" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {totalCount === undefined ? 'Places' : formatCount(totalCount, 'place')}
        </AppText>
      </View>
      {filterChip ?? (
        <SegmentedControl
          options={RADIUS_OPTIONS}
          value={radiusKm}
          onChange={onRadiusChange}
          style={styles.radiusControl}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    // A press beside the control reaches the sheet's handle, which is behind the header.
    pointerEvents: 'box-none',
  },
  title: { pointerEvents: 'none' },
  radiusControl: { minWidth: 180 },
  chip: { alignSelf: 'flex-start', paddingVertical: SPACING.xs },
});
