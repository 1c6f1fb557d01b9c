import { Screen } from '../../components/ui/Screen';

export function OrganizationsScreen() {
  return <Screen title="Organizations" />;
}
