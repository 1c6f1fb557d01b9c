import { View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useServices } from '../../services/context';
import { showToast } from '../../store/toastStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SectionLabel } from '../ui/SectionHeader';
import { createThemedStyles } from '../ui/theme';

export function PromoCodeCard({ promoCode }) {
  const styles = useStyles();
  const { sharing } = useServices();

  async function copyCode() {
    await sharing.copyText(promoCode);
    showToast({ message: 'Code copied' });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <SectionLabel>Promo code</SectionLabel>
        <AppText selectable variant="header" color="accent" style={styles.code}>
          {promoCode}
        </AppText>
      </View>
      <Button isCompact variant="secondary" icon="copy-outline" label="Copy" onPress={copyCode} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  texts: { flexGrow: 1, maxWidth: '100%', gap: SPACING.xxs },
  code: { letterSpacing: 1 },
}));
