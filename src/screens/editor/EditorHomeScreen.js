import { Screen } from '../../components/ui/Screen';

export function EditorHomeScreen() {
  return <Screen title="EditorHome" />;
}
