/** The fields of a `RowFormScreen` that refer to other rows. */
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { RowMultipleChoiceField } from './ChoiceFields';
import { OrganizationField } from './OrganizationField';
import { useFieldLimits, useRowField, useRowFormContext } from './rowFormContext';
import { RowPickerSheet } from './RowPickerSheet';
import { useEditorRow } from '../../queries/editor';
import { formatCount } from '../../text/counts';
import { buildFieldRules } from '../forms/fieldRules';
import { OrganizationLogo } from '../organizations/OrganizationLogo';
import { ListRow, RowGroup } from '../ui/ListRow';
import { SelectField } from '../ui/SelectField';

function useSelectedOrganization() {
  return useWatch({ control: useRowFormContext().form.control, name: 'organization' });
}

/**
 * A saved row cannot change its organization, so the field is then read-only.
 * `resetValues` empties the fields that referred to the previously chosen one.
 */
export function RowOrganizationField({ resetValues = {}, isHiddenOnceSaved = false }) {
  const { form, savedRow } = useRowFormContext();
  const field = useRowField('organization', buildFieldRules(useFieldLimits('orgId')));

  function selectOrganization(organization) {
    if (organization.id !== field.value?.id) {
      Object.entries(resetValues).forEach(([name, value]) => form.setValue(name, value));
    }
    field.onChange(organization);
  }

  if (!savedRow) return <OrganizationField {...field} onChange={selectOrganization} />;
  if (isHiddenOnceSaved) return null;
  return (
    <RowGroup>
      <ListRow
        leading={<OrganizationLogo organization={savedRow.organization} size={38} />}
        title={savedRow.organization.name}
        subtitle={savedRow.organization.status === 'archived' ? 'Archived' : field.label}
      />
    </RowGroup>
  );
}

export function EligibleTiersField() {
  const { form } = useRowFormContext();
  const selectedTiers = useWatch({ control: form.control, name: 'eligibleTiers' });
  const selectedOrganization = useSelectedOrganization();
  // The form's copy of the organization can be older than the last edit of its tiers.
  const { data: organization = selectedOrganization } = useEditorRow(
    'organizations',
    selectedOrganization?.id,
  );
  // A tier that another editor has since renamed stays listed, so that it can be deselected.
  const tiers = [...new Set([...(organization?.tiers ?? []), ...selectedTiers])];
  if (tiers.length === 0) return null;
  return (
    <RowMultipleChoiceField
      name="eligibleTiers"
      options={tiers.map((tier) => ({ value: tier, label: tier }))}
      hint="With none selected, every tier gets it."
    />
  );
}

/** Opens a `RowPickerSheet` on the rows of the form's organization, and is hidden without one. */
function ChildRowField({ resource, isMultiple = false, selectedIds, onPressRow, ...fieldProps }) {
  const organization = useSelectedOrganization();
  const [isPicking, setIsPicking] = useState(false);

  function selectRow(row) {
    setIsPicking(isMultiple);
    onPressRow(row);
  }

  if (!organization) return null;
  return (
    <SelectField onPress={() => setIsPicking(true)} {...fieldProps}>
      {isPicking && (
        <RowPickerSheet
          title={fieldProps.label}
          subtitle={organization.name}
          resource={resource}
          orgId={organization.id}
          isMultiple={isMultiple}
          selectedIds={selectedIds}
          onPressRow={selectRow}
          onClose={() => setIsPicking(false)}
        />
      )}
    </SelectField>
  );
}

export function CampaignField() {
  const { value: campaignId, onChange, ...fieldProps } = useRowField('campaignId');
  const { data: campaign } = useEditorRow('campaigns', campaignId);
  return (
    <ChildRowField
      resource="campaigns"
      placeholder="None"
      valueText={campaignId && (campaign?.title ?? 'Selected')}
      selectedIds={[campaignId]}
      onPressRow={({ id }) => onChange(id)}
      onClear={() => onChange(null)}
      {...fieldProps}
    />
  );
}

export function PrivilegeIdsField() {
  const { value: ids, onChange, ...fieldProps } = useRowField('privilegeIds');
  const togglePrivilege = ({ id }) =>
    onChange(ids.includes(id) ? ids.filter((selectedId) => selectedId !== id) : [...ids, id]);
  return (
    <ChildRowField
      resource="privileges"
      isMultiple
      placeholder="Choose privileges"
      hint="Only these are valid at this branch."
      valueText={ids.length > 0 ? formatCount(ids.length, 'privilege') : null}
      selectedIds={ids}
      onPressRow={togglePrivilege}
      {...fieldProps}
    />
  );
}
