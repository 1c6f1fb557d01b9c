import { BenefitRow } from './BenefitRow';
import { SyncedList } from './SyncedList';

/** A `SyncedList` whose rows are benefits. */
export function BenefitList(listProps) {
  return <SyncedList renderRow={(benefit) => <BenefitRow benefit={benefit} />} {...listProps} />;
}
