import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { NoOrganizationsState } from '../../components/benefits/NoOrganizationsState';
import { CityRow, CitySearch } from '../../components/nearby/CitySearch';
import { LocationBanner } from '../../components/nearby/LocationBanner';
import { NearbyResults } from '../../components/nearby/NearbyResults';
import { OriginPicker } from '../../components/nearby/OriginPicker';
import { PrivilegeFilterChip } from '../../components/nearby/ResultsHeader';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/ListRow';
import { ErrorState, QueryState } from '../../components/ui/QueryState';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { DEFAULT_RADIUS_KM } from '../../domain/nearby';
import { useBenefits } from '../../queries/benefits';
import { useIsOffline } from '../../queries/connection';
import { useDevicePosition } from '../../queries/devicePosition';
import { useNearbyBranches } from '../../queries/nearby';
import { useBenefit } from '../../queries/privileges';

const CONNECTION_ERROR = { isConnectionError: true };

function renderPage(content) {
  return (
    <Screen title="Nearby">
      <ScrollBody>{content}</ScrollBody>
    </Screen>
  );
}

export function NearbyScreen({ navigation, route }) {
  const privilegeId = route.params?.privilegeId;
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const benefitsQuery = useBenefits();
  const { benefit: filterBenefit, query: filterQuery } = useBenefit(privilegeId);
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const [city, setCity] = useState(null);
  const [lastCity, setLastCity] = useState(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [recenterCount, setRecenterCount] = useState(0);

  const hasBenefitSource = privilegeId
    ? Boolean(filterBenefit)
    : benefitsQuery.data?.memberships.length > 0;
  const isActive = isFocused && hasBenefitSource;
  const { status, position, refreshPosition } = useDevicePosition(isActive && !city);
  const origin = city ?? position;
  const query = useNearbyBranches({ origin, radiusKm, filterBenefit, isEnabled: isActive });

  const removeFilter = () => navigation.setParams({ privilegeId: undefined });
  const closePicker = useCallback(() => setIsPickerOpen(false), []);

  /** @param newCity Null for the phone's position. */
  function selectOrigin(newCity) {
    Keyboard.dismiss();
    closePicker();
    setCity(newCity);
    setRecenterCount(recenterCount + 1);
    if (newCity) setLastCity(newCity);
    else refreshPosition();
  }

  function renderContent() {
    // The city search stays mounted while offline, so that a timeout does not erase its text.
    if (hasBenefitSource && !origin) {
      return renderPage(
        <>
          {filterBenefit && <PrivilegeFilterChip benefit={filterBenefit} onRemove={removeFilter} />}
          <LocationBanner status={isOffline ? 'offline' : status} onRefresh={refreshPosition} />
          <SectionHeader title="Or choose a city" />
          <CitySearch onSelect={selectOrigin}>
            {lastCity && (
              <RowGroup>
                <CityRow city={lastCity} onSelect={selectOrigin} />
              </RowGroup>
            )}
          </CitySearch>
        </>,
      );
    }
    if (isOffline) {
      return renderPage(<ErrorState error={CONNECTION_ERROR} onRetry={benefitsQuery.refetch} />);
    }
    if (!benefitsQuery.data) return renderPage(<QueryState query={benefitsQuery} />);
    if (privilegeId && !filterBenefit) {
      return renderPage(
        <>
          <QueryState query={filterQuery} />
          <Button variant="text" label="Show all benefits" onPress={removeFilter} />
        </>,
      );
    }
    if (!hasBenefitSource) {
      return renderPage(
        <NoOrganizationsState title="Add an organization to see what's near you" />,
      );
    }
    return (
      <NearbyResults
        query={query}
        origin={origin}
        city={city}
        radiusKm={radiusKm}
        filterBenefit={filterBenefit}
        recenterCount={recenterCount}
        onRadiusChange={setRadiusKm}
        onRemoveFilter={removeFilter}
        onSearch={() => setIsPickerOpen(true)}
        onLocate={() => selectOrigin(null)}
      />
    );
  }

  return (
    <>
      <View aria-hidden={isPickerOpen} style={styles.content}>
        {renderContent()}
      </View>
      {isPickerOpen && (
        <OriginPicker
          onSelectCity={selectOrigin}
          onLocate={() => selectOrigin(null)}
          onClose={closePicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
