import { Screen } from '../../components/ui/Screen';

export function OrganizationDetailScreen() {
  return <Screen title="OrganizationDetail" />;
}
