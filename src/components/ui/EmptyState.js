import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';

/** Says why there is nothing and what to do next. `action` holds the props of a `Button`. */
export function EmptyState({ icon, tone, illustration, title, message, action, children }) {
  return (
    <Card style={styles.card}>
      {illustration ?? <IconTile icon={icon} tone={tone} size={64} />}
      <AppText role="heading" variant="header" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.xxxl,
    borderRadius: RADIUS.hero,
  },
  title: { alignSelf: 'stretch', marginTop: SPACING.md },
  message: { alignSelf: 'stretch' },
  action: { maxWidth: '100%', marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
