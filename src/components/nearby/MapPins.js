/** The views inside the map's markers. */
import { StyleSheet, View } from 'react-native';

import { MAP_COLORS } from '../../constants/mapColors';
import { RADIUS } from '../../constants/radius';
import { SHADOWS } from '../../constants/shadows';
import { OrganizationLogo } from '../organizations/OrganizationLogo';
import { AppText } from '../ui/AppText';
import { useColors } from '../ui/theme';

/** Android draws a marker into a bitmap of its frame, so one frame holds every appearance. */
export const BRANCH_PIN_FRAME_SIZE = 56;
export const ORIGIN_PIN_SIZE = 18;

const LOGO_SIZE = 30;
const SELECTED_LOGO_SIZE = 44;

/** `branchCount` is above 1 for a cluster, which shows the logo of its nearest branch. */
export function BranchPin({ organization, branchCount, isSelected, onDisplay }) {
  const colors = useColors();
  const size = isSelected ? SELECTED_LOGO_SIZE : LOGO_SIZE;
  return (
    <View collapsable={false} style={styles.frame}>
      <View style={[styles.outline, { borderRadius: size * 0.3 + 3 }]}>
        <OrganizationLogo organization={organization} size={size} onDisplay={onDisplay} />
      </View>
      {branchCount > 1 && (
        <View style={[styles.count, { backgroundColor: colors.brand }]}>
          <AppText variant="label" color="onBrand" allowFontScaling={false}>
            {branchCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

export function OriginPin() {
  return <View collapsable={false} style={styles.origin} />;
}

const styles = StyleSheet.create({
  frame: {
    width: BRANCH_PIN_FRAME_SIZE,
    height: BRANCH_PIN_FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: { padding: 3, backgroundColor: MAP_COLORS.outline, boxShadow: SHADOWS.raised },
  count: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: MAP_COLORS.outline,
  },
  origin: {
    width: ORIGIN_PIN_SIZE,
    height: ORIGIN_PIN_SIZE,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: MAP_COLORS.outline,
    backgroundColor: MAP_COLORS.origin,
  },
});
