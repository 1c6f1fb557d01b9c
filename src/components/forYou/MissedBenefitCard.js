import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { formatMoney } from '../../domain/money';
import { describeMissedBenefit } from '../../text/recommendations';
import { OrganizationLogo } from '../organizations/OrganizationLogo';
import { AppText } from '../ui/AppText';
import { ListRow, RowGroup } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionHeader';

/** A benefit that ended unused, with the available ones of the same category. */
export function MissedBenefitCard({ benefit, alternatives }) {
  const navigation = useNavigation();
  const openDetail = (privilegeId) => navigation.navigate('PrivilegeDetail', { privilegeId });
  const { title, valueAmount, currency } = benefit.privilege;
  const value = valueAmount && (
    <AppText variant="cardTitle" color="muted">
      {formatMoney(valueAmount, currency)}
    </AppText>
  );
  return (
    <RowGroup>
      <ListRow
        leading={<OrganizationLogo organization={benefit.organization} style={styles.endedLogo} />}
        title={title}
        subtitle={describeMissedBenefit(benefit)}
        trailing={value}
        onPress={() => openDetail(benefit.id)}
      />
      {alternatives.length > 0 && (
        <View style={styles.alternatives}>
          <SectionLabel>Still available</SectionLabel>
          {alternatives.map(({ id, privilege, organization }) => (
            <ListRow
              key={id}
              leading={<OrganizationLogo organization={organization} size={32} />}
              title={privilege.title}
              onPress={() => openDetail(id)}
            />
          ))}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  endedLogo: { opacity: 0.5 },
  alternatives: { paddingTop: SPACING.md },
});
