import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';
import { joinDetails } from '../../text/counts';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Divider } from '../ui/ListRow';
import { useContentPadding } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { createThemedStyles } from '../ui/theme';

/** The rows are virtualized, so each draws its own part of the card around them. */
function ProblemRow({ problem: { rowNumber, column, message }, isFirst, isLast }) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <Divider />}
      <View accessible style={styles.row}>
        <Icon name="alert-circle" color="urgent" />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{joinDetails(`Row ${rowNumber}`, column)}</AppText>
          <AppText variant="small" color="secondary">
            {message}
          </AppText>
        </View>
      </View>
    </View>
  );
}

/** The scrolling body of a screen: `children`, then the `RowErrorOutput` items of `problems`. */
export function ProblemList({ title, problems = [], children }) {
  const styles = useStyles();
  return (
    <FlashList
      data={problems}
      contentContainerStyle={useContentPadding()}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {problems.length > 0 && <SectionHeader title={title} />}
        </View>
      }
      renderItem={({ item, index }) => (
        <ProblemRow problem={item} isFirst={index === 0} isLast={index === problems.length - 1} />
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  cell: {
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  row: { flexDirection: 'row', gap: 10, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
}));
