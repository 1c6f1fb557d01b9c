import { ActivityIndicator } from 'react-native';

import { showToast } from '../../store/toastStore';
import { describeError } from '../../text/errors';
import { ListRow } from '../ui/ListRow';
import { useColors } from '../ui/theme';

/** Runs `mutation`, which fetches a file and shares it. `failureMessage` precedes the reason. */
export function ShareFileRow({ icon, title, mutation, failureMessage }) {
  const colors = useColors();
  const { mutate: shareFile, isPending } = mutation;
  const showError = (error) =>
    showToast({ message: `${failureMessage} ${describeError(error)}`, isError: true });
  return (
    <ListRow
      icon={icon}
      title={title}
      trailing={isPending ? <ActivityIndicator color={colors.accent} /> : undefined}
      isDisabled={isPending}
      aria-busy={isPending}
      onPress={() => shareFile(undefined, { onError: showError })}
    />
  );
}
