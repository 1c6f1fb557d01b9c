import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';
import { describeReason } from '../../text/recommendations';
import { getOrganizationColor, OrganizationLogo } from '../organizations/OrganizationLogo';
import { AppText } from '../ui/AppText';
import { BrandGradient } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

/** The rest of the width shows that another card follows. */
const CARD_WIDTH_FRACTION = 0.7;
const MAX_NAME_FONT_SCALE = 1.3;

function NewBenefitCard({ recommendation, width }) {
  const navigation = useNavigation();
  const colors = useColors();
  const { id, privilege, organization } = recommendation.benefit;
  const reason = describeReason(recommendation);
  return (
    <Touchable
      label={`New: ${privilege.title}, ${organization.name}, ${reason}`}
      onPress={() => navigation.navigate('PrivilegeDetail', { privilegeId: id })}
      style={styles.cell}
    >
      <BrandGradient
        gradientColors={[getOrganizationColor(organization), colors.brand]}
        style={[styles.card, { width }]}
      >
        <View style={styles.header}>
          <OrganizationLogo organization={organization} size={28} />
          <AppText
            variant="smallStrong"
            color="onBrand"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
            style={styles.organization}
          >
            {organization.name}
          </AppText>
          <Pill label="New" icon="sparkles" />
        </View>
        <View style={styles.texts}>
          <AppText variant="header" color="onBrand" numberOfLines={3}>
            {privilege.title}
          </AppText>
          <AppText variant="small" color="onBrand">
            {reason}
          </AppText>
        </View>
      </BrandGradient>
    </Touchable>
  );
}

export function NewBenefitCarousel({ recommendations }) {
  const { width: windowWidth } = useWindowDimensions();
  const width =
    recommendations.length > 1
      ? windowWidth * CARD_WIDTH_FRACTION
      : windowWidth - 2 * SPACING.gutter;
  return (
    <FlatList
      horizontal
      data={recommendations}
      renderItem={({ item }) => <NewBenefitCard recommendation={item} width={width} />}
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + SPACING.md}
      decelerationRate="fast"
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.gutter },
  listContent: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  cell: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    minHeight: 152,
    justifyContent: 'space-between',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.hero,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  organization: { flex: 1 },
  texts: { gap: SPACING.xxs },
});
