import { RowChoiceField } from '../../components/editor/ChoiceFields';
import { LogoField } from '../../components/editor/LogoField';
import { RowFormScreen } from '../../components/editor/RowFormScreen';
import { RowTextField, RowUrlField } from '../../components/editor/TextFields';
import { TextListField } from '../../components/editor/TextListField';
import { listOptions, ORGANIZATION_TYPES } from '../../text/catalogLabels';

export function OrganizationFormScreen({ route }) {
  const { id, name } = route.params ?? {};
  return (
    <RowFormScreen resource="organizations" id={id} initialValues={name ? { name } : {}}>
      <LogoField />
      <RowTextField
        name="name"
        nextName="websiteUrl"
        hasCounter
        isWrapping
        autoCapitalize="words"
      />
      <RowChoiceField name="type" options={listOptions(ORGANIZATION_TYPES)} />
      <RowUrlField name="websiteUrl" nextName="description" />
      <RowTextField name="description" multiline placeholder="Optional" />
      <TextListField
        name="tiers"
        itemLabel="Tier"
        placeholder="Such as Gold"
        hint="Card types or plans. A renamed tier keeps its members and privileges."
      />
    </RowFormScreen>
  );
}
