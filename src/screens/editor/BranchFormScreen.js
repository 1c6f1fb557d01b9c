import { useWatch } from 'react-hook-form';

import { RowSwitchField } from '../../components/editor/ChoiceFields';
import { PositionFields } from '../../components/editor/PositionFields';
import { PrivilegeIdsField, RowOrganizationField } from '../../components/editor/ReferenceFields';
import { useRowFormContext } from '../../components/editor/rowFormContext';
import { RowFormScreen } from '../../components/editor/RowFormScreen';
import { RowTextField } from '../../components/editor/TextFields';

function BranchPrivilegeFields() {
  const { form } = useRowFormContext();
  const hasAllPrivileges = useWatch({ control: form.control, name: 'hasAllPrivileges' });
  return (
    <>
      <RowSwitchField name="hasAllPrivileges" subtitle="Including those that are added later" />
      {!hasAllPrivileges && <PrivilegeIdsField />}
    </>
  );
}

export function BranchFormScreen({ route }) {
  return (
    <RowFormScreen resource="branches" {...route.params}>
      <RowOrganizationField resetValues={{ privilegeIds: [] }} />
      <RowTextField name="name" nextName="address" isWrapping autoCapitalize="words" />
      <RowTextField name="address" nextName="lat" isWrapping autoCapitalize="words" />
      <PositionFields />
      <BranchPrivilegeFields />
    </RowFormScreen>
  );
}
