import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { CitySearch } from './CitySearch';
import { DEVICE_ORIGIN_LABEL } from '../../text/nearby';
import { IconButton } from '../ui/IconButton';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Screen, ScrollBody } from '../ui/Screen';

/** Covers the tab with the city search. `onClose` needs a stable identity. */
export function OriginPicker({ onSelectCity, onLocate, onClose }) {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
      <Screen
        title="Choose a city"
        actions={<IconButton icon="close" label="Close" onPress={onClose} />}
      >
        <ScrollBody>
          <CitySearch autoFocus onSelect={onSelectCity}>
            <RowGroup>
              <ListRow
                icon="navigate"
                title={DEVICE_ORIGIN_LABEL}
                subtitle="Use your current location"
                onPress={onLocate}
              />
            </RowGroup>
          </CitySearch>
        </ScrollBody>
      </Screen>
    </View>
  );
}
