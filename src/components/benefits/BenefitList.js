import { BenefitRow } from './BenefitRow';
import { SyncedList } from './SyncedList';

/** A `SyncedList` whose rows are benefits. */
export function BenefitList({ hasOrganizationNames, ...listProps }) {
  const renderRow = (benefit) => (
    <BenefitRow benefit={benefit} hasOrganizationName={hasOrganizationNames} />
  );
  return <SyncedList renderRow={renderRow} {...listProps} />;
}
