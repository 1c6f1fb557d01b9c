import { StyleSheet, View } from 'react-native';

import { OrganizationLogo } from './OrganizationLogo';
import { SPACING } from '../../constants/spacing';
import { AppText } from '../ui/AppText';
import { Pill } from '../ui/Pill';

/** The logo, name and `subtitle` of a row. `pill` wraps below them when they need the width. */
export function OrganizationHeading({ organization, subtitle, pill }) {
  return (
    <View style={styles.heading}>
      <OrganizationLogo organization={organization} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="cardTitle">{organization.name}</AppText>
          <AppText variant="small" color="secondary">
            {subtitle}
          </AppText>
        </View>
        {pill && <Pill {...pill} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  texts: { flexGrow: 1, flexShrink: 1 },
});
