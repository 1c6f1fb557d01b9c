/** The pictures of the onboarding steps, drawn on the navy card. Their text does not scale. */
import { View } from 'react-native';

import { MONOGRAM_COLORS } from '../../constants/colors';
import { RADIUS } from '../../constants/radius';
import { SHADOWS } from '../../constants/shadows';
import { SPACING } from '../../constants/spacing';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { createThemedStyles, useColors } from '../ui/theme';

const [TEAL, GREEN, PURPLE, ORANGE] = MONOGRAM_COLORS;
const CAPTION_PROPS = { color: 'brand', numberOfLines: 1, maxFontSizeMultiplier: 1 };

function Tile({ icon, color, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { backgroundColor: color }, style]}>
      <Icon name={icon} color="onBrand" />
    </View>
  );
}

function SampleCard({ icon, color, title, detail, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <Tile icon={icon} color={color} />
      <View style={styles.captions}>
        <AppText variant="cardTitle" {...CAPTION_PROPS}>
          {title}
        </AppText>
        <AppText variant="small" style={styles.detail} {...CAPTION_PROPS}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

export function OverviewIllustration() {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      <SampleCard
        icon="add"
        color={TEAL}
        title="1. Add"
        detail="Your organizations"
        style={styles.leftCard}
      />
      <SampleCard
        icon="gift"
        color={ORANGE}
        title="2. View"
        detail="All benefits together"
        style={styles.centerCard}
      />
      <SampleCard
        icon="checkmark"
        color={GREEN}
        title="3. Use"
        detail="Any offer in one tap"
        style={styles.rightCard}
      />
    </View>
  );
}

export function RemindersIllustration() {
  const styles = useStyles();
  const { brand } = useColors();
  return (
    <View style={styles.stack}>
      <SampleCard
        icon="notifications"
        color={brand}
        title="Ends in 5 days"
        detail="Free dental check-up"
      />
      <SampleCard
        icon="notifications"
        color={brand}
        title="Renewed today"
        detail="A free drink every month"
        style={styles.earlierCard}
      />
    </View>
  );
}

export function NearbyIllustration() {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      <View style={styles.radar}>
        {[250, 160, 76].map((diameter) => (
          <View key={diameter} style={[styles.ring, { width: diameter, height: diameter }]} />
        ))}
        <View style={styles.position} />
        <Tile icon="cafe" color={ORANGE} style={[styles.pin, { top: '52%', right: '20%' }]} />
        <Tile icon="barbell" color={GREEN} style={[styles.pin, { top: '30%', left: '12%' }]} />
        <Tile icon="film" color={PURPLE} style={[styles.pin, { top: 0, right: '28%' }]} />
      </View>
      <SampleCard
        icon="cafe"
        color={ORANGE}
        title="0.3 km away"
        detail="A free drink every month"
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: { gap: SPACING.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.onBrand,
    boxShadow: SHADOWS.floating,
  },
  leftCard: { marginRight: SPACING.xl },
  centerCard: { marginHorizontal: SPACING.xl / 2 },
  rightCard: { marginLeft: SPACING.xl },
  earlierCard: { opacity: 0.82, transform: [{ scale: 0.94 }] },
  tile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  captions: { flex: 1 },
  detail: { opacity: 0.8 },
  radar: { height: 128, alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: colors.onBrandTrack,
  },
  position: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.round,
    borderWidth: 4,
    borderColor: colors.onBrand,
    backgroundColor: colors.progress,
  },
  pin: {
    position: 'absolute',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.onBrand,
  },
}));
