import { Screen } from '../../components/ui/Screen';

export function ImportScreen() {
  return <Screen title="Import" />;
}
