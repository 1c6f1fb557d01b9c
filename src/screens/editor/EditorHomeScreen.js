import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EditorRow } from '../../components/editor/EditorRow';
import {
  FilterChips,
  FilterSheet,
  NO_FILTERS,
  selectActiveFilters,
} from '../../components/editor/ListFilters';
import { ReviewBanner } from '../../components/editor/ReviewBanner';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { SearchField, useDebouncedText } from '../../components/ui/SearchField';
import { RADIUS } from '../../constants/radius';
import { SHADOWS } from '../../constants/shadows';
import { CONTROL_HEIGHT, SPACING } from '../../constants/spacing';
import { useEditorRows } from '../../queries/editor';
import { RESOURCE_LABELS } from '../../text/editorLabels';

const FORM_ROUTES = {
  organizations: 'EditorOrganization',
  campaigns: 'EditorCampaign',
  privileges: 'EditorPrivilege',
  branches: 'EditorBranch',
};
const IMPORTABLE_RESOURCES = ['privileges', 'branches'];
const RESOURCE_OPTIONS = Object.entries(RESOURCE_LABELS).map(([value, { label }]) => ({
  value,
  label,
}));

function EmptyList({ resource, isFiltered, onClear }) {
  const { icon, noun } = RESOURCE_LABELS[resource];
  return isFiltered ? (
    <EmptyState
      icon="search"
      title={`No ${resource} match`}
      message="Try other words, or remove the filters."
      action={{ label: 'Clear search and filters', variant: 'secondary', onPress: onClear }}
    />
  ) : (
    <EmptyState
      icon={icon}
      title={`No ${resource} yet`}
      message={`Tap “New ${noun}” to add one.`}
    />
  );
}

export function EditorHomeScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const [resource, setResource] = useState('organizations');
  const [searchText, setSearchText] = useState('');
  const [chosenFilters, setChosenFilters] = useState(NO_FILTERS);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const filters = selectActiveFilters(resource, chosenFilters);
  const { organization, status } = filters;
  const q = useDebouncedText(searchText);
  const query = useEditorRows(resource, { q, orgId: organization?.id, status });
  const isFiltered = Boolean(q || organization || status);
  // The floating button would cover Retry on a small phone.
  const hasNewButton = Boolean(query.items) || !query.error;

  const changeFilters = (changes) => setChosenFilters({ ...chosenFilters, ...changes });
  const openForm = (params) => navigation.navigate(FORM_ROUTES[resource], params);
  const openImport = () =>
    navigation.navigate('EditorImport', {
      organization,
      ...(IMPORTABLE_RESOURCES.includes(resource) && { resource }),
    });

  function clearSearch() {
    setSearchText('');
    setChosenFilters(NO_FILTERS);
  }

  const header = (
    <>
      <ChipGroup options={RESOURCE_OPTIONS} value={resource} onChange={setResource} />
      <View style={styles.searchRow}>
        <SearchField
          placeholder={`Search ${resource}`}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.searchField}
        />
        <IconButton
          icon="options-outline"
          label="Filters"
          onPress={() => setIsFilterSheetOpen(true)}
          style={styles.filterButton}
        />
      </View>
      <FilterChips filters={filters} onChange={changeFilters} />
      {!isFiltered && <ReviewBanner onPress={() => navigation.navigate('EditorReview')} />}
    </>
  );

  return (
    <Screen
      title="Catalog"
      actions={
        <IconButton icon="cloud-upload-outline" label="Import a spreadsheet" onPress={openImport} />
      }
    >
      <List
        query={query}
        items={query.items}
        header={header}
        footer={<View style={styles.buttonClearance} />}
        renderItem={({ item }) => (
          <EditorRow resource={resource} row={item} onPress={() => openForm({ id: item.id })} />
        )}
        emptyState={<EmptyList resource={resource} isFiltered={isFiltered} onClear={clearSearch} />}
      />
      {hasNewButton && (
        <Button
          icon="add"
          label={`New ${RESOURCE_LABELS[resource].noun}`}
          onPress={() => openForm(organization ? { initialValues: { organization } } : {})}
          style={[styles.newButton, { bottom: insets.bottom + SPACING.lg }]}
        />
      )}
      {isFilterSheetOpen && (
        <FilterSheet
          resource={resource}
          filters={filters}
          onChange={changeFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', gap: SPACING.sm },
  searchField: { flex: 1 },
  filterButton: { width: 50, height: 'auto' },
  buttonClearance: { height: CONTROL_HEIGHT },
  newButton: {
    position: 'absolute',
    right: SPACING.gutter,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.round,
    boxShadow: SHADOWS.floating,
  },
});
