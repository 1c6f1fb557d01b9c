import { View } from 'react-native';

import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';
import { formatMonthAndYear, formatNarrowMonth } from '../../text/dates';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/Card';
import { createThemedStyles } from '../ui/theme';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;
const MAX_TOTAL_FONT_SCALE = 1.4;
const MAX_AXIS_FONT_SCALE = 1.2;

/** The total of the last 12 months, over one bar a month. `formatTotal` formats a total. */
export function SavingsChart({ title, total, months, formatTotal }) {
  const styles = useStyles();
  const bestMonth = months.reduce((best, month) => (month.total >= best.total ? month : best));
  const describeMonth = (month) =>
    `${formatMonthAndYear(month.monthStart)}: ${formatTotal(month.total)}`;

  return (
    <HeroCard>
      <View accessible>
        <AppText variant="label" color="onBrandMuted">
          {title}
        </AppText>
        <AppText variant="display" color="onBrand" maxFontSizeMultiplier={MAX_TOTAL_FONT_SCALE}>
          {formatTotal(total)}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={months.map(describeMonth).join('. ')}
        style={styles.chart}
      >
        {months.map((month) => {
          const height = Math.max(
            (month.total / (bestMonth.total || 1)) * MAX_BAR_HEIGHT,
            MIN_BAR_HEIGHT,
          );
          return (
            <View key={month.monthStart} style={styles.column}>
              <View style={[styles.bar, month.total > 0 && styles.filledBar, { height }]} />
              <AppText
                variant="caption"
                color="onBrandMuted"
                maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
              >
                {formatNarrowMonth(month.monthStart)}
              </AppText>
            </View>
          );
        })}
      </View>
      {total > 0 && (
        <AppText variant="small" color="onBrandMuted">
          Best month, {describeMonth(bestMonth)}
        </AppText>
      )}
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: {
    alignSelf: 'stretch',
    borderRadius: RADIUS.small / 2,
    backgroundColor: colors.onBrandTrack,
  },
  filledBar: { backgroundColor: colors.progress },
}));
