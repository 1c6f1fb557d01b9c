import { View } from 'react-native';

import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';
import { useProfile } from '../../queries/profile';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const MAX_HERO_FONT_SCALE = 1.4;

export function ProfileHero({ onPress }) {
  const styles = useStyles();
  const { displayName, email, phone } = useProfile();
  const identifier = email ?? phone;
  return (
    <Touchable
      label={['Account', displayName, identifier].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <HeroCard style={styles.hero}>
        <View style={styles.avatar}>
          {displayName ? (
            <AppText variant="header" color="brand" maxFontSizeMultiplier={1}>
              {[...displayName][0].toLocaleUpperCase()}
            </AppText>
          ) : (
            <Icon name="person" size={22} color="brand" />
          )}
        </View>
        <View style={styles.texts}>
          <AppText
            variant="header"
            color="onBrand"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HERO_FONT_SCALE}
          >
            {displayName ?? 'Your account'}
          </AppText>
          <AppText
            variant="small"
            color="onBrandMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HERO_FONT_SCALE}
          >
            {identifier}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="onBrand" />
      </HeroCard>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  avatar: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.onBrand,
  },
  texts: { flex: 1, gap: SPACING.xxs },
}));
