import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import { DateRangeFields, RowChoiceField } from '../../components/editor/ChoiceFields';
import { PrivilegeOptions } from '../../components/editor/PrivilegeOptions';
import { BenefitPreview, PeriodPreview } from '../../components/editor/PrivilegePreview';
import { EligibleTiersField, RowOrganizationField } from '../../components/editor/ReferenceFields';
import { RenewalField } from '../../components/editor/RenewalField';
import { useRowFormContext } from '../../components/editor/rowFormContext';
import { RowFormScreen } from '../../components/editor/RowFormScreen';
import { RowIntegerField, RowTextField, RowUrlField } from '../../components/editor/TextFields';
import { TextListField } from '../../components/editor/TextListField';
import { ValueFields } from '../../components/editor/ValueFields';
import { ListRow } from '../../components/ui/ListRow';
import { CATEGORIES, listOptions } from '../../text/catalogLabels';

function DuplicateRow() {
  const navigation = useNavigation();
  const { form } = useRowFormContext();
  const { isDirty } = useFormState({ control: form.control });

  /** The original's form stays in the stack only if it has unsaved input. */
  function openDuplicate() {
    const values = form.getValues();
    const initialValues = { ...values, title: `${values.title} (copy)`, verificationDate: null };
    if (isDirty) navigation.push('EditorPrivilege', { initialValues });
    else navigation.replace('EditorPrivilege', { initialValues });
  }

  return <ListRow icon="copy-outline" title="Duplicate" onPress={openDuplicate} />;
}

export function PrivilegeFormScreen({ route }) {
  return (
    <RowFormScreen resource="privileges" extraAction={<DuplicateRow />} {...route.params}>
      <BenefitPreview />
      <RowOrganizationField
        isHiddenOnceSaved
        resetValues={{ campaignId: null, eligibleTiers: [] }}
      />
      <RowTextField name="title" nextName="redeemUrl" hasCounter isWrapping />
      <DateRangeFields startName="validFrom" endName="validTo" />
      <RenewalField />
      <PeriodPreview />
      <RowUrlField name="redeemUrl" />
      <TextListField
        name="ruleSummary"
        itemLabel="Rule"
        placeholder="One short, plain sentence"
        hint="The first rule shows in members’ lists."
      />
      <RowChoiceField name="category" options={listOptions(CATEGORIES)} />
      <EligibleTiersField />
      <RowIntegerField name="usesPerPeriod" nextName="valueAmount" placeholder="Unlimited" />
      <ValueFields />
      <RowTextField name="terms" multiline placeholder="The organization’s own wording" />
      <PrivilegeOptions />
    </RowFormScreen>
  );
}
