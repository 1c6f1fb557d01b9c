import { useNavigation } from '@react-navigation/native';

import { useStateActions } from '../../queries/stateActions';
import { formatFullDate } from '../../text/dates';
import { describeChannels, MEMBER_DATES } from '../../text/privilegeDetail';
import { RemindMeRow } from '../reminders/RemindMeRow';
import { ListRow, RowGroup, SwitchRow } from '../ui/ListRow';

export function ActionRows({ benefit, hasBranches, onEditDate, onOpenTerms }) {
  const navigation = useNavigation();
  const { setFlags } = useStateActions();
  const { privilege, organization, state, anchorDate, isEligible } = benefit;
  const isTracked = isEligible && benefit.status !== 'expired';
  const memberDate = MEMBER_DATES[privilege.renewAnchor];
  const showOnMap = () =>
    navigation.popTo('Tabs', { screen: 'Nearby', params: { privilegeId: privilege.id } });

  return (
    <RowGroup>
      {isTracked && !state.dismissed && <RemindMeRow benefit={benefit} />}
      {isTracked && privilege.requiresEnrollment && state.isEnrolled && (
        <SwitchRow
          icon="create-outline"
          title="Enrolled"
          subtitle="You've signed up for this benefit"
          value
          onValueChange={(isEnrolled) => setFlags(privilege, { isEnrolled })}
        />
      )}
      {isEligible && memberDate && anchorDate && (
        <ListRow
          icon={memberDate.icon}
          title={memberDate.label}
          subtitle={formatFullDate(anchorDate)}
          onPress={onEditDate}
        />
      )}
      {hasBranches && (
        <ListRow
          icon="location-outline"
          title="Show on map"
          subtitle={describeChannels(privilege)}
          onPress={showOnMap}
        />
      )}
      <ListRow
        icon="document-text-outline"
        title="Full terms"
        subtitle="Conditions and exclusions"
        onPress={onOpenTerms}
      />
      <ListRow
        icon="business-outline"
        title={`More from ${organization.name}`}
        onPress={() => navigation.navigate('OrganizationDetail', { orgId: organization.id })}
      />
    </RowGroup>
  );
}
