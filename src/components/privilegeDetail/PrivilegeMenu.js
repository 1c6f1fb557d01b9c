import { findEarlierUsageDate } from '../../domain/usageEntry';
import { useStateActions } from '../../queries/stateActions';
import { MenuSheet } from '../ui/MenuSheet';

/** `onRecordEarlierUse` gets the latest date on which a use can be recorded. */
export function PrivilegeMenu({ benefit, onRecordEarlierUse, onReport, onClose }) {
  const { setFlags } = useStateActions();
  const { privilege, organization, state } = benefit;
  const earlierDate = findEarlierUsageDate(benefit);
  const actions = [
    earlierDate && {
      icon: 'time-outline',
      title: 'Record an earlier use',
      onPress: () => onRecordEarlierUse(earlierDate),
    },
    benefit.isEligible && {
      icon: state.dismissed ? 'eye-outline' : 'eye-off-outline',
      title: state.dismissed ? 'Unhide' : 'Hide',
      onPress: () => setFlags(privilege, { dismissed: !state.dismissed }),
    },
    { icon: 'flag-outline', title: 'Report as wrong or ended', onPress: onReport },
  ];
  return (
    <MenuSheet
      title={privilege.title}
      subtitle={organization.name}
      actions={actions.filter(Boolean)}
      onClose={onClose}
    />
  );
}
