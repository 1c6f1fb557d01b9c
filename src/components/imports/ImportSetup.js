import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePickSpreadsheet } from './usePickSpreadsheet';
import { MAX_FILE_MEGABYTES } from '../../domain/imports';
import { useShareExport } from '../../queries/imports';
import { showToast } from '../../store/toastStore';
import { RESOURCE_LABELS } from '../../text/editorLabels';
import { describeError } from '../../text/errors';
import { IMPORT_TEXTS } from '../../text/imports';
import { OrganizationField } from '../editor/OrganizationField';
import { EmptyState } from '../ui/EmptyState';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Screen, ScrollBody } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { useColors } from '../ui/theme';

const RESOURCE_OPTIONS = Object.keys(IMPORT_TEXTS).map((value) => ({
  value,
  label: RESOURCE_LABELS[value].label,
}));

function showExportError(error) {
  showToast({ message: `Nothing was exported. ${describeError(error)}`, isError: true });
}

/** The first step. `target` is `{resource, organization}`. */
export function ImportSetup({ title, target, onChangeTarget, onPickFile }) {
  const colors = useColors();
  const { resource, organization } = target;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isPicking, pickFile] = usePickSpreadsheet(onPickFile);
  const shareExport = useShareExport();

  const exportRows = () => shareExport.mutate(target, { onError: showExportError });
  const requireOrganization = (action) => (organization ? action : () => setIsSubmitted(true));

  return (
    <Screen title={title}>
      <ScrollBody>
        <SegmentedControl
          options={RESOURCE_OPTIONS}
          value={resource}
          onChange={(value) => onChangeTarget({ ...target, resource: value })}
        />
        <OrganizationField
          value={organization}
          error={isSubmitted && !organization ? 'Choose the organization first.' : null}
          onChange={(value) => onChangeTarget({ ...target, organization: value })}
        />
        <EmptyState
          icon="cloud-upload-outline"
          title={`CSV or XLSX, up to ${MAX_FILE_MEGABYTES} MB`}
          message={`Each row needs ${IMPORT_TEXTS[resource].requiredColumns}. Nothing is saved until you've seen the preview.`}
          action={{
            label: 'Choose a file',
            icon: 'document-text-outline',
            isLoading: isPicking,
            onPress: requireOrganization(pickFile),
          }}
        />
        <RowGroup>
          <ListRow
            icon="download-outline"
            title={`Export ${resource}`}
            subtitle="A CSV file to edit and import again, or to use as a template"
            trailing={
              shareExport.isPending ? <ActivityIndicator color={colors.accent} /> : undefined
            }
            isDisabled={shareExport.isPending}
            aria-busy={shareExport.isPending}
            onPress={requireOrganization(exportRows)}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
