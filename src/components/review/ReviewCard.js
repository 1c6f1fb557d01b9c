import { View } from 'react-native';

import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';
import { useToday } from '../../queries/contexts';
import { useClearReviewItem } from '../../queries/review';
import { showToast } from '../../store/toastStore';
import { PUBLICATION_STATUSES } from '../../text/editorLabels';
import {
  describeClearFailure,
  describeReviewDate,
  getReviewReason,
  getReviewTitle,
  REVIEW_TYPES,
} from '../../text/review';
import { OrganizationLogo } from '../organizations/OrganizationLogo';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Pill } from '../ui/Pill';
import { ButtonRow } from '../ui/Screen';
import { createThemedStyles } from '../ui/theme';

const LOGO_SIZE = 42;

export function ReviewCard({ item, onFix, onOpenOffer }) {
  const styles = useStyles();
  const today = useToday();
  const clearMutation = useClearReviewItem();
  const { feedback, privilege } = item;
  const { fixLabel, clearLabel, resultText } = REVIEW_TYPES[item.type];
  const title = getReviewTitle(item);
  // FlashList reuses a card, and its mutation, for another item.
  const isClearing = clearMutation.isPending && clearMutation.variables.id === item.id;

  async function clearItem() {
    try {
      await clearMutation.mutateAsync(item);
      showToast({ message: `“${title}” ${resultText}` });
    } catch (error) {
      showToast({ message: describeClearFailure(error), isError: true });
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {privilege ? (
          <OrganizationLogo organization={privilege.organization} size={LOGO_SIZE} />
        ) : (
          <IconTile icon="business-outline" size={LOGO_SIZE} />
        )}
        <View accessible style={styles.texts}>
          <AppText variant="cardTitle">{title}</AppText>
          {privilege && (
            <AppText variant="small" color="secondary">
              {privilege.organization.name}
            </AppText>
          )}
        </View>
        {privilege && (
          <IconButton
            variant="plain"
            icon="open-outline"
            label={`Open offer page: ${title}`}
            onPress={onOpenOffer}
            style={styles.offerButton}
          />
        )}
      </View>
      <View style={styles.pills}>
        <Pill {...getReviewReason(item)} />
        {privilege?.status === 'archived' && <Pill {...PUBLICATION_STATUSES.archived} />}
        <AppText variant="caption" color="muted">
          {describeReviewDate(item, today)}
        </AppText>
      </View>
      {feedback?.comment ? (
        <AppText color="secondary" style={styles.comment}>
          “{feedback.comment}”
        </AppText>
      ) : null}
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          icon={privilege ? 'create-outline' : 'add'}
          label={fixLabel}
          aria-label={`${fixLabel}: ${title}`}
          onPress={onFix}
        />
        <Button
          isCompact
          variant="secondary"
          icon="checkmark"
          label={clearLabel}
          aria-label={`${clearLabel}: ${title}`}
          isLoading={isClearing}
          onPress={clearItem}
        />
      </ButtonRow>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  texts: { flex: 1, alignSelf: 'center' },
  offerButton: { marginHorizontal: -SPACING.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  comment: { padding: SPACING.md, borderRadius: RADIUS.tile, backgroundColor: colors.page },
}));
