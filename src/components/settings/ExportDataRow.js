import { ActivityIndicator } from 'react-native';

import { useToday } from '../../queries/contexts';
import { useFetchDataExport } from '../../queries/profile';
import { useServices } from '../../services/context';
import { showToast } from '../../store/toastStore';
import { describeError } from '../../text/errors';
import { ListRow } from '../ui/ListRow';
import { useAsyncAction } from '../ui/QueryState';
import { useColors } from '../ui/theme';

export function ExportDataRow() {
  const colors = useColors();
  const today = useToday();
  const { sharing } = useServices();
  const { mutateAsync: fetchDataExport } = useFetchDataExport();
  const [isExporting, exportData] = useAsyncAction(async () => {
    try {
      await sharing.shareFile({
        name: `perkbell-data-${today}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(await fetchDataExport(), null, 2),
      });
    } catch (error) {
      showToast({ message: `Your data wasn't exported. ${describeError(error)}`, isError: true });
    }
  });

  return (
    <ListRow
      icon="download-outline"
      title="Export my data"
      trailing={isExporting ? <ActivityIndicator color={colors.accent} /> : undefined}
      isDisabled={isExporting}
      aria-busy={isExporting}
      onPress={exportData}
    />
  );
}
