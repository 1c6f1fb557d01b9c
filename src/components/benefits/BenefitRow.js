import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { computeRemainingValue } from '../../domain/benefits';
import { formatMoney } from '../../domain/money';
import { describeBenefitBadges, describeRemainingUses } from '../../text/badges';
import { OrganizationLogo } from '../organizations/OrganizationLogo';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { ProgressBar } from '../ui/ProgressBar';

function listPills(benefit) {
  const pills = describeBenefitBadges(benefit);
  const remainingUses = benefit.isEligible && describeRemainingUses(benefit);
  return remainingUses ? [...pills, { label: remainingUses, icon: 'ticket' }] : pills;
}

/** Returns what is left of an available benefit's value, or its full value otherwise. */
function describeValue(benefit) {
  const { valueAmount, currency } = benefit.privilege;
  if (valueAmount === null) return null;
  const remainingValue =
    benefit.isAvailable && benefit.isEligible && computeRemainingValue(benefit);
  return formatMoney(remainingValue || valueAmount, currency);
}

/** The row's content. `note` replaces the rule summary, as a reason for a recommendation does. */
export function BenefitCard({ benefit, note, hasOrganizationName = true, onPress }) {
  const { privilege, organization, remainingAmount } = benefit;
  const pills = listPills(benefit);
  const valueText = describeValue(benefit);
  const summary = note ?? privilege.ruleSummary[0];
  const isPartlySpent =
    benefit.isAvailable && remainingAmount !== null && remainingAmount < privilege.valueAmount;
  const label = [
    privilege.title,
    organization.name,
    valueText,
    ...pills.map((pill) => pill.label),
    summary,
  ];

  return (
    <Card onPress={onPress} label={label.filter(Boolean).join(', ')} style={styles.card}>
      <OrganizationLogo organization={organization} />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <AppText variant="cardTitle" style={styles.title}>
            {privilege.title}
          </AppText>
          {valueText && (
            <AppText variant="cardTitle" color={benefit.isAvailable ? 'accent' : 'muted'}>
              {valueText}
            </AppText>
          )}
        </View>
        {summary && (
          <AppText variant="small" color="secondary" numberOfLines={note ? undefined : 1}>
            {summary}
          </AppText>
        )}
        {isPartlySpent && (
          <View style={styles.progress}>
            <ProgressBar fraction={remainingAmount / privilege.valueAmount} />
          </View>
        )}
        <View style={styles.statusLine}>
          <View style={styles.pills}>
            {pills.map((pill) => (
              <Pill key={pill.label} {...pill} />
            ))}
          </View>
          {hasOrganizationName && (
            <AppText variant="caption" color="muted" numberOfLines={1} style={styles.organization}>
              {organization.name}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
}

/** A benefit in a list. It opens Privilege Detail, and renders again only if `benefit` changes. */
export const BenefitRow = memo(function BenefitRow({ benefit, ...cardProps }) {
  const navigation = useNavigation();
  const openDetail = () => navigation.navigate('PrivilegeDetail', { privilegeId: benefit.id });
  return <BenefitCard benefit={benefit} onPress={openDetail} {...cardProps} />;
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md },
  content: { flex: 1, gap: SPACING.xxs },
  // A long value moves to its own line before it squeezes the title.
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '66%' },
  progress: { marginTop: 6, marginBottom: SPACING.xxs },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    marginTop: SPACING.xs,
  },
  pills: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  organization: { maxWidth: '100%' },
});
