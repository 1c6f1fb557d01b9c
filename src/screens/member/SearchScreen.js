import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CatalogResults } from '../../components/discover/CatalogResults';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { SearchField, useDebouncedText } from '../../components/ui/SearchField';
import { SPACING } from '../../constants/spacing';
import { searchBenefits } from '../../domain/benefitSearch';
import { useBenefits } from '../../queries/benefits';
import { useUnaddedBenefits } from '../../queries/privileges';

function SearchResults({ queryText, onClear }) {
  const benefits = useBenefits().data?.benefits;
  const ownBenefits = useMemo(
    () => benefits && searchBenefits(benefits, queryText),
    [benefits, queryText],
  );
  const unaddedQuery = useUnaddedBenefits({ q: queryText }, true);
  return (
    <CatalogResults
      ownBenefits={ownBenefits}
      unaddedQuery={unaddedQuery}
      emptyState={
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={`No benefit matches “${queryText}”`}
          message="Check the spelling, or try fewer words."
          action={{ label: 'Start again', variant: 'secondary', onPress: onClear }}
        />
      }
    />
  );
}

export function SearchScreen() {
  const [text, setText] = useState('');
  const queryText = useDebouncedText(text);
  return (
    <Screen title="Search">
      <SearchField
        autoFocus
        placeholder="Search benefits"
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      {queryText ? (
        // The key resets the scroll offset for each new text.
        <SearchResults key={queryText} queryText={queryText} onClear={() => setText('')} />
      ) : (
        <ScrollBody>
          <EmptyState
            icon="search-outline"
            title="Is there a benefit for that?"
            message="Type a thing, a place or an organization, such as “coffee” or “lounge”."
          />
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
