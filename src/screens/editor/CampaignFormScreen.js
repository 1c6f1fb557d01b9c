import { DateRangeFields } from '../../components/editor/ChoiceFields';
import { RowOrganizationField } from '../../components/editor/ReferenceFields';
import { RowFormScreen } from '../../components/editor/RowFormScreen';
import { RowTextField, RowUrlField } from '../../components/editor/TextFields';

export function CampaignFormScreen({ route }) {
  return (
    <RowFormScreen resource="campaigns" {...route.params}>
      <RowOrganizationField />
      <RowTextField name="title" nextName="pageUrl" hasCounter isWrapping />
      <RowUrlField name="pageUrl" />
      <DateRangeFields startName="startsAt" endName="endsAt" />
    </RowFormScreen>
  );
}
