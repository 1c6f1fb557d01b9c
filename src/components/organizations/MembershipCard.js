import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { OrganizationHeading } from './OrganizationHeading';
import { SwipeToRemove } from './SwipeToRemove';
import { TierPrompt } from './TierPrompt';
import { RADIUS } from '../../constants/radius';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/spacing';
import { useToday } from '../../queries/contexts';
import { formatCount } from '../../text/counts';
import {
  describeCampaignEnd,
  describeMembership,
  describeMembershipStatus,
} from '../../text/organizations';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const MAX_CAMPAIGN_COUNT = 2;
const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove' }];

function CampaignLink({ campaign, onPress }) {
  const styles = useStyles();
  const endText = describeCampaignEnd(campaign, useToday());
  return (
    <Touchable
      role="link"
      label={`${campaign.title}, ${endText}`}
      onPress={onPress}
      style={styles.campaign}
    >
      <Icon name="megaphone-outline" size={16} color="accent" />
      <View style={styles.campaignTexts}>
        <AppText variant="smallStrong" style={styles.campaignTitle}>
          {campaign.title}
        </AppText>
        <AppText variant="caption" color="secondary">
          {endText}
        </AppText>
      </View>
    </Touchable>
  );
}

/** @param summary An item of `summarizeMemberships`. */
export function MembershipCard({ summary, onOpenMenu, onEdit, onRemove, onOpenPage }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { organization, campaigns } = summary;
  const subtitle = describeMembership(summary);
  const pill = describeMembershipStatus(summary);
  const omittedCampaignCount = campaigns.length - MAX_CAMPAIGN_COUNT;
  const openDetail = () => navigation.navigate('OrganizationDetail', { orgId: organization.id });

  return (
    <SwipeToRemove itemId={summary.id} onRemove={onRemove}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <Touchable
            label={[organization.name, subtitle, pill.label].join(', ')}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={onRemove}
            onPress={openDetail}
            style={styles.detailButton}
          >
            <OrganizationHeading organization={organization} subtitle={subtitle} pill={pill} />
          </Touchable>
          <IconButton
            variant="plain"
            icon="ellipsis-vertical"
            label={`Options for ${organization.name}`}
            onPress={onOpenMenu}
          />
        </View>
        {summary.isTierMissing && <TierPrompt organization={organization} onPress={onEdit} />}
        {campaigns.slice(0, MAX_CAMPAIGN_COUNT).map((campaign) => (
          <CampaignLink
            key={campaign.id}
            campaign={campaign}
            onPress={() => onOpenPage(campaign.pageUrl, organization)}
          />
        ))}
        {omittedCampaignCount > 0 && (
          <Button
            variant="text"
            label={formatCount(omittedCampaignCount, 'more campaign')}
            onPress={openDetail}
          />
        )}
      </Card>
    </SwipeToRemove>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  detailButton: { flex: 1, flexDirection: 'row' },
  campaign: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.page,
  },
  campaignTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  campaignTitle: { flexShrink: 1 },
}));
