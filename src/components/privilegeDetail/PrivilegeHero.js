import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { describeBenefitBadges } from '../../text/badges';
import { CATEGORIES } from '../../text/catalogLabels';
import { joinDetails } from '../../text/counts';
import { describeAllowance, describeCurrentDates } from '../../text/privilegeDetail';
import { OrganizationLogo } from '../organizations/OrganizationLogo';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { ProgressBar } from '../ui/ProgressBar';

const MAX_TITLE_FONT_SCALE = 1.4;

export function PrivilegeHero({ benefit }) {
  const { privilege, organization, membership } = benefit;
  const allowance = describeAllowance(benefit);
  const currentDates = describeCurrentDates(benefit);
  return (
    <HeroCard>
      <View style={styles.line}>
        <View style={styles.organization}>
          <OrganizationLogo organization={organization} size={42} />
          <View style={styles.organizationTexts}>
            <AppText variant="cardTitle" color="onBrand">
              {organization.name}
            </AppText>
            <AppText variant="caption" color="onBrandMuted">
              {joinDetails(membership?.tier, CATEGORIES[privilege.category].label)}
            </AppText>
          </View>
        </View>
        {describeBenefitBadges(benefit).map((badge) => (
          <Pill key={badge.label} {...badge} />
        ))}
      </View>
      <AppText
        role="heading"
        variant="screenTitle"
        color="onBrand"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {privilege.title}
      </AppText>
      {allowance?.fraction !== undefined && <ProgressBar isOnBrand fraction={allowance.fraction} />}
      {(allowance || currentDates) && (
        <View style={styles.line}>
          {allowance && (
            <View accessible style={styles.allowance}>
              <AppText variant="smallStrong" color="onBrand">
                {allowance.headline}
              </AppText>
              {allowance.detail && (
                <AppText variant="small" color="onBrandMuted">
                  {allowance.detail}
                </AppText>
              )}
            </View>
          )}
          {currentDates && (
            <AppText variant="small" color="onBrandMuted" style={styles.dates}>
              {currentDates}
            </AppText>
          )}
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.md,
  },
  organization: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  organizationTexts: { flexShrink: 1 },
  allowance: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
  },
  dates: { flexShrink: 1 },
});
