import { useMemo, useState } from 'react';

import { SearchButton } from '../../components/benefits/SearchButton';
import { CatalogResults } from '../../components/discover/CatalogResults';
import { ChipGroup } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { RowGroup, SwitchRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { selectByCategory } from '../../domain/benefitSearch';
import { useBenefits } from '../../queries/benefits';
import { useUnaddedBenefits } from '../../queries/privileges';
import { CATEGORIES, listOptions } from '../../text/catalogLabels';

const CATEGORY_OPTIONS = listOptions(CATEGORIES);

function EmptyCategoryState({ category, includesUnadded, onIncludeUnadded }) {
  const { label, icon } = CATEGORIES[category];
  return (
    <EmptyState
      icon={icon}
      title={`Nothing in ${label} yet`}
      message={
        includesUnadded
          ? 'No organization offers a benefit here at the moment. Try another category.'
          : 'Your organizations have no benefit here. Others might.'
      }
      action={
        !includesUnadded && {
          label: 'See what others offer',
          variant: 'secondary',
          onPress: onIncludeUnadded,
        }
      }
    />
  );
}

export function DiscoverScreen() {
  const [category, setCategory] = useState(CATEGORY_OPTIONS[0].value);
  const [includesUnadded, setIncludesUnadded] = useState(false);
  const benefits = useBenefits().data?.benefits;
  const ownBenefits = useMemo(
    () => benefits && selectByCategory(benefits, category),
    [benefits, category],
  );
  const unaddedQuery = useUnaddedBenefits({ category }, includesUnadded);

  const header = (
    <>
      <ChipGroup options={CATEGORY_OPTIONS} value={category} onChange={setCategory} />
      <RowGroup>
        <SwitchRow
          title="Include organizations I haven't added"
          value={includesUnadded}
          onValueChange={setIncludesUnadded}
        />
      </RowGroup>
    </>
  );
  return (
    <Screen title="Discover" actions={<SearchButton />}>
      <CatalogResults
        ownBenefits={ownBenefits}
        unaddedQuery={unaddedQuery}
        header={header}
        emptyState={
          <EmptyCategoryState
            category={category}
            includesUnadded={includesUnadded}
            onIncludeUnadded={() => setIncludesUnadded(true)}
          />
        }
      />
    </Screen>
  );
}
