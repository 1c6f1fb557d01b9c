import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

/** Refreshes the list that was mounted last. `RefreshControl` has no role to query by. */
export function pullToRefresh() {
  screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh();
}
