import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MONOGRAM_COLORS } from '../../constants/colors';
import { useServices } from '../../services/context';
import { AppText } from '../ui/AppText';

/** Returns the organization's color, which carries white text. */
export function getOrganizationColor({ brandColor, name }) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return brandColor ?? MONOGRAM_COLORS[checksum % MONOGRAM_COLORS.length];
}

function buildMonogram(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([firstCharacter = '']) => firstCharacter.toUpperCase()).join('');
}

/** Shows the logo, or a monogram if there is none or it cannot be loaded. */
export function OrganizationLogo({ organization, size = 46, style, onDisplay }) {
  const { apiUrl } = useServices();
  const [failedUrl, setFailedUrl] = useState(null);
  const { logoUrl, name } = organization;
  const shape = { width: size, height: size, borderRadius: size * 0.3 };

  return (
    <View
      aria-hidden
      style={[styles.logo, shape, { backgroundColor: getOrganizationColor(organization) }, style]}
    >
      {logoUrl && logoUrl !== failedUrl ? (
        <Image
          source={apiUrl + logoUrl}
          recyclingKey={logoUrl}
          cachePolicy="memory-disk"
          onDisplay={onDisplay}
          onError={() => setFailedUrl(logoUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <AppText
          variant="header"
          color="onBrand"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {buildMonogram(name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
