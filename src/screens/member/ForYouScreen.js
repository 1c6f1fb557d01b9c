import { Screen } from '../../components/ui/Screen';

export function ForYouScreen() {
  return <Screen title="ForYou" />;
}
