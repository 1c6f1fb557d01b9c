import { useWatch } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';

import { FieldRow } from './FieldRow';
import { useFieldLimits, useRowFormContext } from './rowFormContext';
import { buildNumberRules, RowTextField } from './TextFields';
import { RADIUS } from '../../constants/radius';
import { formatCoordinate, parseDecimalInput, splitCoordinatePair } from '../../domain/numberInput';
import { useServices } from '../../services/context';
import { Field } from '../ui/Field';

/** The number pads of iOS have no minus key. */
const SIGNED_DECIMAL_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function useCoordinateRules(name) {
  const limits = useFieldLimits(name);
  const message = `Enter a number from ${limits.minimum} to ${limits.maximum}.`;
  const messageByCode = { greater_than_equal: message, less_than_equal: message };
  return buildNumberRules(limits, parseDecimalInput, message, messageByCode);
}

export function PositionFields() {
  const { map } = useServices();
  const { form } = useRowFormContext();
  const [latText, lonText] = useWatch({ control: form.control, name: ['lat', 'lon'] });
  const latRules = useCoordinateRules('lat');
  const lonRules = useCoordinateRules('lon');
  const isValid = latRules.validate(latText) === true && lonRules.validate(lonText) === true;

  function setPositionTexts({ lat, lon }) {
    form.setValue('lat', lat, { shouldDirty: true, shouldValidate: true });
    form.setValue('lon', lon, { shouldDirty: true, shouldValidate: true });
  }

  /** Focus moves to the longitude, so that a pair that is being typed continues there. */
  function distributePair({ target }) {
    const pair = splitCoordinatePair(target.value);
    if (!pair) return;
    setPositionTexts(pair);
    form.setFocus('lon');
  }

  const inputProps = { keyboardType: SIGNED_DECIMAL_KEYBOARD, autoCorrect: false };
  const mapHint = map.isAvailable ? ', or tap the map' : '';
  return (
    <>
      <Field hint={`Paste “lat, lon” into either box${mapHint}.`}>
        <FieldRow>
          <RowTextField
            name="lat"
            nextName="lon"
            rules={{ ...latRules, onChange: distributePair }}
            {...inputProps}
          />
          <RowTextField
            name="lon"
            rules={{ ...lonRules, onChange: distributePair }}
            {...inputProps}
          />
        </FieldRow>
      </Field>
      {map.isAvailable && (
        <map.PositionPicker
          position={
            isValid ? { lat: parseDecimalInput(latText), lon: parseDecimalInput(lonText) } : null
          }
          onChange={({ lat, lon }) =>
            setPositionTexts({ lat: formatCoordinate(lat), lon: formatCoordinate(lon) })
          }
          style={styles.map}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, overflow: 'hidden', borderRadius: RADIUS.card },
});
