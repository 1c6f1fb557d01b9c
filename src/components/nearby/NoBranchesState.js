import { useNavigation } from '@react-navigation/native';

import { findWiderRadius } from '../../domain/nearby';
import { describeError } from '../../text/errors';
import { formatDistance } from '../../text/nearby';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { useAsyncAction } from '../ui/QueryState';

/** A banner, because an `EmptyState` would have its button below the half-open sheet. */
function Notice({ tone = 'neutral', icon = 'storefront-outline', title, message, ...buttonProps }) {
  return (
    <Banner tone={tone} icon={icon} title={title} message={message}>
      <Button isCompact {...buttonProps} />
    </Banner>
  );
}

export function BranchesErrorState({ query }) {
  const [isRetrying, retry] = useAsyncAction(query.refetch);
  return (
    <Notice
      tone="urgent"
      icon="alert-circle"
      title="This didn't load"
      message={describeError(query.error)}
      label="Retry"
      isLoading={isRetrying}
      onPress={retry}
    />
  );
}

export function NoFilteredBranchesState({ onRemoveFilter }) {
  return (
    <Notice
      title="No branches are listed for this benefit"
      message="Its terms say where you can use it."
      label="Show all benefits"
      onPress={onRemoveFilter}
    />
  );
}

/** `nearestDistanceKm` is null if no branch outside the radius is known to match. */
export function NoBranchesState({ radiusKm, nearestDistanceKm, onRadiusChange, onSearch }) {
  const navigation = useNavigation();
  if (nearestDistanceKm === null) {
    return (
      <Notice
        title="Nothing to use in a branch right now"
        message="Benefits that you can use in person show up here."
        label="Add Organization"
        onPress={() => navigation.navigate('AddOrganization')}
      />
    );
  }

  const widerRadiusKm = findWiderRadius(radiusKm, nearestDistanceKm);
  const action = widerRadiusKm
    ? { label: `Search within ${widerRadiusKm} km`, onPress: () => onRadiusChange(widerRadiusKm) }
    : { label: 'Choose a city', onPress: onSearch };
  return (
    <Notice
      title={`Nothing within ${radiusKm} km`}
      message={`The nearest place is ${formatDistance(nearestDistanceKm)} away.`}
      {...action}
    />
  );
}
