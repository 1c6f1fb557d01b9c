/** `filters` is `{organization, status}`, each null when it is not set. */
import { StyleSheet, View } from 'react-native';

import { OrganizationField } from './OrganizationField';
import { WrappingChipGroup } from './WrappingChipGroup';
import { SPACING } from '../../constants/spacing';
import { EDITOR_FORMS } from '../../domain/editorForms';
import { PUBLICATION_STATUSES, RESOURCE_LABELS } from '../../text/editorLabels';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Sheet } from '../ui/Sheet';

export const NO_FILTERS = { organization: null, status: null };

const hasOrganizationFilter = (resource) => resource !== 'organizations';
const hasStatus = (resource, status) => status !== 'draft' || EDITOR_FORMS[resource].hasDrafts;

/** Leaves out the filters that `resource` does not have. */
export function selectActiveFilters(resource, { organization, status }) {
  return {
    organization: hasOrganizationFilter(resource) ? organization : null,
    status: hasStatus(resource, status) ? status : null,
  };
}

export function FilterSheet({ resource, filters, onChange, onClose }) {
  const statusOptions = Object.entries(PUBLICATION_STATUSES)
    .filter(([status]) => hasStatus(resource, status))
    .map(([value, { label }]) => ({ value, label }));
  return (
    <Sheet title={`Filter ${RESOURCE_LABELS[resource].label.toLowerCase()}`} onClose={onClose}>
      {hasOrganizationFilter(resource) && (
        <OrganizationField
          value={filters.organization}
          placeholder="All organizations"
          isClearable
          onChange={(organization) => onChange({ organization })}
        />
      )}
      <Field label="Status">
        <WrappingChipGroup
          options={[{ value: null, label: 'All' }, ...statusOptions]}
          value={filters.status}
          onChange={(status) => onChange({ status })}
        />
      </Field>
      <Button label="Show results" onPress={onClose} />
    </Sheet>
  );
}

/** A chip for each filter that is set. A press removes that filter. */
export function FilterChips({ filters, onChange }) {
  const labelEntries = Object.entries({
    organization: filters.organization?.name,
    status: PUBLICATION_STATUSES[filters.status]?.label,
  }).filter(([, label]) => label);
  if (labelEntries.length === 0) return null;
  return (
    <View style={styles.chips}>
      {labelEntries.map(([name, label]) => (
        <Chip
          key={name}
          role="button"
          icon="close"
          label={label}
          aria-label={`Remove filter: ${label}`}
          onPress={() => onChange({ [name]: null })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
