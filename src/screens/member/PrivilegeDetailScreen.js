import { Screen } from '../../components/ui/Screen';

export function PrivilegeDetailScreen() {
  return <Screen title="PrivilegeDetail" />;
}
