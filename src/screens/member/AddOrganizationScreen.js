import { Screen } from '../../components/ui/Screen';

export function AddOrganizationScreen() {
  return <Screen title="AddOrganization" />;
}
