import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddMembershipSheet } from '../../components/organizations/MembershipSheet';
import { SearchResultRow } from '../../components/organizations/SearchResultRow';
import { SuggestionSheet } from '../../components/organizations/SuggestionSheet';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { SearchField, useDebouncedText } from '../../components/ui/SearchField';
import { Skeleton } from '../../components/ui/Skeleton';
import { SPACING } from '../../constants/spacing';
import { useBenefits } from '../../queries/benefits';
import { useOrganizationSearch } from '../../queries/organizations';
import { listOptions, ORGANIZATION_TYPES } from '../../text/catalogLabels';

const TYPE_OPTIONS = [{ value: null, label: 'All' }, ...listOptions(ORGANIZATION_TYPES)];

function NoMatchState({ searchText, onSuggest, onClearType }) {
  return (
    <EmptyState
      icon="search"
      title={searchText ? `No match for “${searchText}”` : 'No organizations here yet'}
      message="Missing one of yours? Tell our editors, and they'll look into adding it."
      action={{ label: 'Suggest an organization', icon: 'bulb-outline', onPress: onSuggest }}
    >
      {onClearType && <Button variant="text" label="Search all types" onPress={onClearType} />}
    </EmptyState>
  );
}

function SearchResults({ searchText, type, onSelect, onSuggest, onClearType }) {
  const query = useOrganizationSearch(searchText, type);
  const memberships = useBenefits().data?.memberships;
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [searchText, type]);

  const renderItem = ({ item: organization }) => (
    <SearchResultRow
      organization={organization}
      isAdded={memberships?.some(({ orgId }) => orgId === organization.id)}
      onPress={() => onSelect(organization)}
    />
  );
  // An empty placeholder belongs to the previous search, so it says nothing about `searchText`.
  const emptyState = query.isPlaceholderData ? (
    <Skeleton />
  ) : (
    <NoMatchState searchText={searchText} onSuggest={onSuggest} onClearType={type && onClearType} />
  );
  const footer = query.items?.length > 0 && !query.hasNextPage && (
    <Button variant="text" label="Can't find yours? Suggest it" onPress={onSuggest} />
  );
  return (
    <List
      ref={listRef}
      query={query}
      items={query.items}
      renderItem={renderItem}
      emptyState={emptyState}
      footer={footer}
    />
  );
}

export function AddOrganizationScreen({ navigation, route }) {
  const requestedOrgId = route.params?.orgId;
  const [inputText, setInputText] = useState('');
  const [type, setType] = useState(null);
  const [selection, setSelection] = useState(requestedOrgId ? { orgId: requestedOrgId } : null);
  const [isSuggesting, setIsSuggesting] = useState(false);
  const searchText = useDebouncedText(inputText);

  // Both can run when a slow save ends, after the member has left this screen.
  function closeMembershipSheet() {
    setSelection(null);
    if (requestedOrgId && navigation.isFocused()) navigation.goBack();
  }

  function handleAdded() {
    closeMembershipSheet();
    if (!requestedOrgId && navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'Organizations' });
    }
  }

  return (
    <Screen title="Add Organization">
      <View style={styles.filters}>
        <SearchField
          placeholder="Search banks, insurers, shops"
          value={inputText}
          onChangeText={setInputText}
        />
        <ChipGroup options={TYPE_OPTIONS} value={type} onChange={setType} />
      </View>
      <SearchResults
        searchText={searchText}
        type={type}
        onSelect={(organization) =>
          setSelection({ orgId: organization.id, initialOrganization: organization })
        }
        onSuggest={() => setIsSuggesting(true)}
        onClearType={() => setType(null)}
      />
      {selection && (
        <AddMembershipSheet {...selection} onAdded={handleAdded} onClose={closeMembershipSheet} />
      )}
      {isSuggesting && (
        <SuggestionSheet initialName={inputText.trim()} onClose={() => setIsSuggesting(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
