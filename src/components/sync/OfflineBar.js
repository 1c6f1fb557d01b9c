import { View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { CATALOG_KEY } from '../../queries/catalog';
import { useIsOffline, useWaitingChanges } from '../../queries/connection';
import { useAccount } from '../../queries/contexts';
import { formatCount, joinDetails } from '../../text/counts';
import { formatClockTime } from '../../text/dates';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { createThemedStyles } from '../ui/theme';

function AccountOfflineBar({ queryClient }) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const waitingCount = useWaitingChanges().length;
  if (!isOffline) return null;

  const updatedAt = queryClient.getQueryState(CATALOG_KEY)?.dataUpdatedAt;
  return (
    <View aria-live="polite" style={styles.bar}>
      <Icon name="cloud-offline-outline" size={16} color="secondary" />
      <AppText variant="captionStrong" color="secondary" style={styles.text}>
        {joinDetails(
          updatedAt ? `Offline — updated ${formatClockTime(updatedAt)}` : 'Offline',
          waitingCount > 0 && `${formatCount(waitingCount, 'change')} waiting`,
        )}
      </AppText>
    </View>
  );
}

/** Renders only while a member is signed in and offline. */
export function OfflineBar() {
  const account = useAccount();
  return account && <AccountOfflineBar queryClient={account.queryClient} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.neutralTint,
  },
  text: { flexShrink: 1 },
}));
