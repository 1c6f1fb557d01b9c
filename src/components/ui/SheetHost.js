/** Stacks the open sheets over the screens, and leaves only the top layer to screen readers. */
import { Portal, PortalProvider } from '@gorhom/portal';
import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { create } from 'zustand';

const EXIT_ANIMATION = FadeOut.duration(150);

const useLayerStore = create(() => ({ layerIds: [] }));

/** `layerId` is undefined for the screens. A `View` ignores `aria-modal` on both platforms. */
function useLayerProps(layerId) {
  const isCovered = useLayerStore(({ layerIds }) => layerIds.at(-1) !== layerId);
  return {
    // A flattened view would move its children in the native tree whenever these props change.
    collapsable: false,
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  };
}

export function SheetHost({ children }) {
  return (
    <PortalProvider>
      <View style={styles.screens} {...useLayerProps()}>
        {children}
      </View>
    </PortalProvider>
  );
}

/** Renders `children` in the `SheetHost`, above the layers that were mounted before it. */
export function SheetLayer({ children }) {
  const layerId = useId();
  const layerProps = useLayerProps(layerId);

  useEffect(() => {
    useLayerStore.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
    return () =>
      useLayerStore.setState(({ layerIds }) => ({
        layerIds: layerIds.filter((id) => id !== layerId),
      }));
  }, [layerId]);

  return (
    <Portal>
      <Animated.View
        // The host adds no keys, so a sheet would inherit the state of the one that it replaces.
        key={layerId}
        exiting={EXIT_ANIMATION}
        style={StyleSheet.absoluteFill}
        {...layerProps}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
