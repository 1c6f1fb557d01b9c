import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { View } from 'react-native';

import { useOpenDirections } from './useOpenDirections';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/spacing';
import { formatCount } from '../../text/counts';
import { describeBranchBenefit, formatDistance } from '../../text/nearby';
import { OrganizationLogo } from '../organizations/OrganizationLogo';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const COLLAPSED_BENEFIT_COUNT = 2;
const MAX_DISTANCE_FONT_SCALE = 1.3;

function PillButton({ label, onPress, ...pillProps }) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.pillButton}>
      <Pill label={label} {...pillProps} />
    </Touchable>
  );
}

function DirectionsButton({ branch, distance }) {
  const styles = useStyles();
  const openDirections = useOpenDirections();
  return (
    <Touchable
      label={`Directions to ${branch.name}`}
      onPress={() => openDirections(branch)}
      style={styles.directions}
    >
      <View style={styles.distance}>
        <Icon name="navigate" size={13} color="accent" />
        <AppText variant="cardTitle" color="accent" maxFontSizeMultiplier={MAX_DISTANCE_FONT_SCALE}>
          {distance}
        </AppText>
      </View>
      <AppText variant="caption" color="accent" maxFontSizeMultiplier={MAX_DISTANCE_FONT_SCALE}>
        Directions
      </AppText>
    </Touchable>
  );
}

export const BranchCard = memo(function BranchCard({ entry, isSelected, onSelect }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { name, address, organization, benefits } = entry;
  const distance = formatDistance(entry.distanceKm);
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [entry.id]);
  const visibleBenefits = isExpanded ? benefits : benefits.slice(0, COLLAPSED_BENEFIT_COUNT);
  const hiddenCount = benefits.length - visibleBenefits.length;

  return (
    <Card style={[styles.card, isSelected && styles.selectedCard]}>
      <View style={styles.header}>
        <Touchable
          label={[name, distance, address, organization.name].join(', ')}
          aria-selected={isSelected}
          onPress={() => onSelect(entry)}
          style={styles.summary}
        >
          <OrganizationLogo organization={organization} size={42} />
          <View style={styles.texts}>
            <AppText variant="cardTitle">{name}</AppText>
            <AppText variant="small" color="secondary">
              {address}
            </AppText>
          </View>
        </Touchable>
        <DirectionsButton branch={entry} distance={distance} />
      </View>
      <View style={styles.benefits}>
        {visibleBenefits.map((benefit) => (
          <PillButton
            key={benefit.id}
            {...describeBranchBenefit(benefit)}
            onPress={() => navigation.navigate('PrivilegeDetail', { privilegeId: benefit.id })}
          />
        ))}
        {hiddenCount > 0 && (
          <PillButton
            label={formatCount(hiddenCount, 'more benefit')}
            icon="add"
            tone="neutral"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { paddingBottom: SPACING.xs },
  selectedCard: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  summary: { flex: 1, minHeight: MIN_TARGET_SIZE, flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
  directions: { minHeight: MIN_TARGET_SIZE, alignItems: 'flex-end' },
  distance: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  benefits: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  pillButton: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 6,
  },
}));
