import { Screen } from '../../components/ui/Screen';

export function BranchesScreen() {
  return <Screen title="Branches" />;
}
