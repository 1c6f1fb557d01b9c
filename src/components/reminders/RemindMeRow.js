import { useStateActions } from '../../queries/stateActions';
import { SwitchRow } from '../ui/ListRow';

export function RemindMeRow({ benefit }) {
  const { setFlags } = useStateActions();
  return (
    <SwitchRow
      icon="notifications-outline"
      title="Remind me"
      value={benefit.state.remind}
      onValueChange={(remind) => setFlags(benefit.privilege, { remind })}
    />
  );
}
