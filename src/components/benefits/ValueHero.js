import { View } from 'react-native';

import { RADIUS } from '../../constants/radius';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/spacing';
import { formatMoney } from '../../domain/money';
import { formatCount } from '../../text/counts';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const MAX_FIGURE_FONT_SCALE = 1.4;

/** Omits the currencies whose `amountKey` is 0, unless all are. */
function formatTotals(totals, amountKey) {
  const positiveTotals = totals.filter((total) => total[amountKey] > 0);
  return (positiveTotals.length > 0 ? positiveTotals : [totals[0]]).map((total) =>
    formatMoney(total[amountKey], total.currency),
  );
}

/** Returns amounts, one per currency, or counts where nothing has a value. */
function describeSummary({ totals, usableCount, useCount }) {
  if (totals.length === 0) {
    return {
      remainingTexts: [formatCount(usableCount, 'benefit')],
      savedLabel: 'Used this year',
      savedTexts: [formatCount(useCount, 'time')],
      savedFraction: useCount / (useCount + usableCount || 1),
    };
  }
  const [{ savedAmount, remainingAmount }] = totals;
  return {
    remainingTexts: formatTotals(totals, 'remainingAmount'),
    savedLabel: 'Saved this year',
    savedTexts: formatTotals(totals, 'savedAmount'),
    savedFraction: savedAmount / (savedAmount + remainingAmount || 1),
  };
}

function Figure({ label, texts: [mainText, ...otherTexts], variant, color }) {
  const textProps = { maxFontSizeMultiplier: MAX_FIGURE_FONT_SCALE };
  return (
    <>
      <AppText variant="label" color="onBrandMuted" {...textProps}>
        {label}
      </AppText>
      <AppText variant={variant} color={color} {...textProps}>
        {mainText}
      </AppText>
      {otherTexts.map((text) => (
        <AppText key={text} variant="smallStrong" color={color} {...textProps}>
          and {text}
        </AppText>
      ))}
    </>
  );
}

function DeadlineNotice({ endingCount, onPress }) {
  const styles = useStyles();
  const hasDeadlines = endingCount > 0;
  const label = hasDeadlines
    ? `${formatCount(endingCount, 'benefit ends', 'benefits end')} this week`
    : 'Nothing ends this week';
  return (
    <Touchable label={label} onPress={onPress} style={styles.notice}>
      <Icon
        name={hasDeadlines ? 'time' : 'checkmark-circle'}
        size={18}
        color={hasDeadlines ? 'onBrandWarning' : 'onBrandPositive'}
      />
      <AppText
        variant="smallStrong"
        color="onBrand"
        maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
        style={styles.noticeText}
      >
        {label}
      </AppText>
      <Icon name="chevron-forward" size={16} color="onBrand" />
    </Touchable>
  );
}

/** @param summary The result of `summarizeValue`. */
export function ValueHero({ summary, endingCount, onOpenHistory, onOpenExpiring }) {
  const styles = useStyles();
  const { remainingTexts, savedLabel, savedTexts, savedFraction } = describeSummary(summary);
  return (
    <HeroCard>
      <View style={styles.figures}>
        <View accessible>
          <Figure label="Left to use" texts={remainingTexts} variant="display" color="onBrand" />
        </View>
        <Touchable
          label={`${savedLabel}: ${savedTexts.join(' and ')}. History`}
          onPress={onOpenHistory}
          style={styles.saved}
        >
          <View>
            <Figure
              label={savedLabel}
              texts={savedTexts}
              variant="header"
              color="onBrandPositive"
            />
          </View>
          <Icon name="chevron-forward" size={16} color="onBrandMuted" />
        </Touchable>
      </View>
      <ProgressBar fraction={savedFraction} isOnBrand />
      <DeadlineNotice endingCount={endingCount} onPress={onOpenExpiring} />
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  saved: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  notice: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.onBrandInset,
  },
  noticeText: { flex: 1 },
}));
