import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { MONOGRAM_COLORS } from '../../constants/colors';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { createThemedStyles } from '../ui/theme';

const [TEAL, GREEN, , ORANGE] = MONOGRAM_COLORS;

/** Three fanned tiles that stand for a member's organizations. */
function OrganizationsIllustration() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.fan}>
      <View style={[styles.tile, styles.leftTile]}>
        <Icon name="leaf" size={30} color="onBrand" />
      </View>
      <View style={[styles.tile, styles.centerTile]}>
        <Icon name="card" size={36} color="onBrand" />
      </View>
      <View style={[styles.tile, styles.rightTile]}>
        <Icon name="cafe" size={30} color="onBrand" />
      </View>
    </View>
  );
}

/** The empty state of every tab for a member without organizations. */
export function NoOrganizationsState({ title = 'Add an organization to see your benefits' }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<OrganizationsIllustration />}
      title={title}
      message="Your bank, insurer, employer or a shop you like. No account numbers or passwords needed."
      action={{
        label: 'Add Organization',
        icon: 'add',
        onPress: () => navigation.navigate('AddOrganization'),
      }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  fan: { flexDirection: 'row', alignItems: 'flex-end' },
  tile: { width: 66, height: 66, alignItems: 'center', justifyContent: 'center', borderRadius: 18 },
  leftTile: { backgroundColor: GREEN, transform: [{ rotate: '-12deg' }] },
  rightTile: { backgroundColor: ORANGE, transform: [{ rotate: '12deg' }] },
  centerTile: {
    zIndex: 1,
    width: 84,
    height: 84,
    marginHorizontal: -14,
    borderRadius: 22,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: TEAL,
  },
}));
