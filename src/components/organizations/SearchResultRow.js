import { StyleSheet } from 'react-native';

import { OrganizationHeading } from './OrganizationHeading';
import { SPACING } from '../../constants/spacing';
import { describeOrganization } from '../../text/organizations';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

const ADDED_PILL = { label: 'Added', icon: 'checkmark', tone: 'success' };

export function SearchResultRow({ organization, isAdded, onPress }) {
  const subtitle = describeOrganization(organization, organization.privilegeCount);
  const pill = isAdded ? ADDED_PILL : null;
  return (
    <Card
      label={[organization.name, subtitle, pill?.label].filter(Boolean).join(', ')}
      isDisabled={isAdded}
      onPress={onPress}
      style={styles.card}
    >
      <OrganizationHeading organization={organization} subtitle={subtitle} pill={pill} />
      {!isAdded && <Icon name="add-circle-outline" size={24} color="accent" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
