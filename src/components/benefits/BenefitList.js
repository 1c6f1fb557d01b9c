import { BenefitRow } from './BenefitRow';
import { List } from '../ui/List';
import { SectionHeader } from '../ui/SectionHeader';

/**
 * Flattens sections into the `items` of a `BenefitList`, and leaves out the empty ones.
 *
 * @param {{title?: string, detail?: string | number, benefits: object[]}[]} sections
 */
export function buildSectionItems(sections) {
  return sections.flatMap(({ title, detail, benefits }) =>
    title && benefits.length > 0
      ? [{ id: title, type: 'header', title, detail }, ...benefits]
      : benefits,
  );
}

function renderItem({ item }) {
  return item.type === 'header' ? (
    <SectionHeader title={item.title} detail={item.detail} />
  ) : (
    <BenefitRow benefit={item} />
  );
}

/** A `List` whose `items` are benefits, or the result of `buildSectionItems`. */
export function BenefitList(listProps) {
  return <List renderItem={renderItem} {...listProps} />;
}
