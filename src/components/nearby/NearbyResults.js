import { ListResults } from './ListResults';
import { MapResults } from './MapResults';
import { NoBranchesState, NoFilteredBranchesState } from './NoBranchesState';
import { OriginBar } from './OriginBar';
import { PrivilegeFilterChip, ResultsHeader } from './ResultsHeader';
import { useServices } from '../../services/context';

/** The branches around `origin`, which is `city` unless that is null. */
export function NearbyResults({
  query,
  origin,
  city,
  radiusKm,
  filterBenefit,
  recenterCount,
  onRadiusChange,
  onRemoveFilter,
  onSearch,
  onLocate,
}) {
  const Layout = useServices().map.isAvailable ? MapResults : ListResults;
  const header = (
    <ResultsHeader
      totalCount={query.totalCount}
      radiusKm={radiusKm}
      onRadiusChange={onRadiusChange}
      filterChip={
        filterBenefit && <PrivilegeFilterChip benefit={filterBenefit} onRemove={onRemoveFilter} />
      }
    />
  );
  const emptyState = filterBenefit ? (
    <NoFilteredBranchesState onRemoveFilter={onRemoveFilter} />
  ) : (
    <NoBranchesState
      radiusKm={radiusKm}
      nearestDistanceKm={query.nearestDistanceKm}
      onRadiusChange={onRadiusChange}
      onSearch={onSearch}
    />
  );

  return (
    <Layout
      // A new filter starts with the sheet half open and no selection.
      key={filterBenefit?.id}
      query={query}
      origin={origin}
      radiusKm={filterBenefit ? null : radiusKm}
      recenterCount={recenterCount}
      originBar={<OriginBar city={city} onSearch={onSearch} onLocate={onLocate} />}
      header={header}
      emptyState={emptyState}
    />
  );
}
