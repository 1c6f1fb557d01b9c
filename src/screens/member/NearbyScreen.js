import { Screen } from '../../components/ui/Screen';

export function NearbyScreen() {
  return <Screen title="Nearby" />;
}
