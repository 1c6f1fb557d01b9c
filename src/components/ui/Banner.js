import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useColors } from './theme';
import { Touchable } from './Touchable';
import { TONES } from '../../constants/colors';
import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';

/** A tinted notice. Give it `onPress` to make all of it a button, or buttons as `children`. */
export function Banner({ tone = 'warning', icon, title, message, onPress, children }) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const surface = { backgroundColor: colors[background], borderColor: `${colors[foreground]}33` };
  const Container = onPress ? Touchable : View;
  const containerProps = onPress
    ? { onPress, label: [title, message].filter(Boolean).join('. ') }
    : { role: tone === 'urgent' ? 'alert' : undefined };

  return (
    <Container style={[styles.banner, surface]} {...containerProps}>
      <View style={styles.row}>
        <Icon name={icon} size={22} color={foreground} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          {message && (
            <AppText variant="small" color="secondary">
              {message}
            </AppText>
          )}
        </View>
        {onPress && <Icon name="chevron-forward" size={18} />}
      </View>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.md, padding: 14, borderRadius: RADIUS.card, borderWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
});
