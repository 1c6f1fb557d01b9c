import { View } from 'react-native';

import { OrganizationLogo } from './OrganizationLogo';
import { RADIUS } from '../../constants/radius';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/spacing';
import { ORGANIZATION_TYPES } from '../../text/catalogLabels';
import { joinDetails } from '../../text/counts';
import { formatFullDate } from '../../text/dates';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const MAX_NAME_FONT_SCALE = 1.3;

function HeroButton({ icon, label, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={styles.button} {...touchableProps}>
      <Icon name={icon} size={18} color="onBrand" />
      <AppText variant="smallStrong" color="onBrand" style={styles.buttonLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** @param actions The `{icon, label, role?, onPress}` of each button. */
export function OrganizationHero({ organization, membership, actions }) {
  const styles = useStyles();
  const { name, type, description } = organization;
  const startDate = membership?.membershipStartDate;
  return (
    <HeroCard>
      <View style={styles.heading}>
        <OrganizationLogo organization={organization} size={52} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="screenTitle"
            color="onBrand"
            maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
          >
            {name}
          </AppText>
          <AppText variant="smallStrong" color="onBrandMuted">
            {joinDetails(ORGANIZATION_TYPES[type].label, membership?.tier, membership?.nickname)}
          </AppText>
          {startDate && (
            <AppText variant="caption" color="onBrandMuted">
              Member since {formatFullDate(startDate)}
            </AppText>
          )}
        </View>
      </View>
      {description ? <AppText color="onBrandMuted">{description}</AppText> : null}
      <View style={styles.buttons}>
        {actions.map((action) => (
          <HeroButton key={action.label} {...action} />
        ))}
      </View>
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  titles: { flexShrink: 1, gap: SPACING.xxs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.onBrandInset,
  },
  buttonLabel: { flexShrink: 1 },
}));
