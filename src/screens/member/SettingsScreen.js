import { StyleSheet, View } from 'react-native';

import { ReminderSettings } from '../../components/reminders/ReminderSettings';
import { DeleteDataRow } from '../../components/settings/DeleteDataRow';
import { ProfileHero } from '../../components/settings/ProfileHero';
import { ShareFileRow } from '../../components/settings/ShareFileRow';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { AppText } from '../../components/ui/AppText';
import { ListRow, RowGroup, SwitchRow } from '../../components/ui/ListRow';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionHeader';
import { SPACING } from '../../constants/spacing';
import { useProfile, useShareDataExport, useUpdateProfile } from '../../queries/profile';
import { useServices } from '../../services/context';

export function SettingsScreen({ navigation }) {
  const { device } = useServices();
  const { role, locationEnabled } = useProfile();
  const profileUpdate = useUpdateProfile();
  const dataExportShare = useShareDataExport();
  return (
    <Screen title="Settings">
      <ScrollBody>
        <ProfileHero onPress={() => navigation.navigate('Account')} />
        {role === 'editor' && (
          <RowGroup>
            <ListRow
              icon="create-outline"
              title="Catalog editor"
              onPress={() => navigation.navigate('EditorHome')}
            />
          </RowGroup>
        )}
        <ReminderSettings />
        <SectionLabel style={styles.sectionLabel}>Privacy</SectionLabel>
        <RowGroup>
          <SwitchRow
            icon="location-outline"
            title="Location"
            subtitle="Only while Nearby is open"
            value={locationEnabled}
            onValueChange={(isEnabled) => profileUpdate.mutate({ locationEnabled: isEnabled })}
          />
          <ShareFileRow
            icon="download-outline"
            title="Export my data"
            mutation={dataExportShare}
            failureMessage="Your data wasn't exported."
          />
          <DeleteDataRow />
        </RowGroup>
        <SignOutButton />
        <View style={styles.credits}>
          <AppText variant="captionStrong" color="muted" align="center">
            Perkbell {device.appVersion}
          </AppText>
          <AppText variant="caption" color="muted" align="center">
            City data from GeoNames (geonames.org), CC&nbsp;BY&nbsp;4.0
          </AppText>
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionLabel: { marginTop: SPACING.xs },
  credits: { gap: SPACING.xxs, marginTop: SPACING.sm },
});
