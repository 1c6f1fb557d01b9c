import { useState } from 'react';

import { useCities } from '../../queries/nearby';
import { describeCityRegion } from '../../text/nearby';
import { AppText } from '../ui/AppText';
import { ListRow, RowGroup } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { SearchField, useDebouncedText } from '../ui/SearchField';
import { Skeleton } from '../ui/Skeleton';

export function CityRow({ city, onSelect }) {
  return (
    <ListRow
      icon="location-outline"
      title={city.name}
      subtitle={describeCityRegion(city)}
      onPress={() => onSelect(city)}
    />
  );
}

function CityResults({ query, searchText, onSelect }) {
  if (!query.data) return <QueryState query={query} skeleton={<Skeleton rowCount={2} />} />;
  if (query.data.length === 0) {
    return (
      <AppText color="secondary" aria-live="polite">
        No city matches “{searchText}”. Check the spelling, or try a larger city close by.
      </AppText>
    );
  }
  return (
    <RowGroup>
      {query.data.map((city) => (
        <CityRow key={city.id} city={city} onSelect={onSelect} />
      ))}
    </RowGroup>
  );
}

/** Goes inside a `ScrollBody`. `children` show while the field is empty. */
export function CitySearch({ autoFocus, onSelect, children }) {
  const [text, setText] = useState('');
  const searchText = useDebouncedText(text);
  const query = useCities(searchText);
  return (
    <>
      <SearchField
        placeholder="Search for a city"
        autoFocus={autoFocus}
        textContentType="addressCity"
        value={text}
        onChangeText={setText}
      />
      {searchText ? (
        <CityResults query={query} searchText={searchText} onSelect={onSelect} />
      ) : (
        children
      )}
    </>
  );
}
