import BottomSheet, { useBottomSheet } from '@gorhom/bottom-sheet';
import { createContext, use, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS } from '../../constants/radius';
import { SHADOWS } from '../../constants/shadows';
import { SPACING } from '../../constants/spacing';
import { DECORATIVE_PROPS, SheetBackground, useSheetStyles } from '../ui/Sheet';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export const HALF_SNAP_INDEX = 1;
const FULL_SNAP_INDEX = 2;
const SNAP_INDEX_TOLERANCE = 0.01;

/** The library remounts a handle whose component changes, so its props travel in a context. */
const HandleContext = createContext(null);

function Handle({ animatedIndex }) {
  const styles = useStyles();
  const sheetStyles = useSheetStyles();
  const { header, snapIndex, onSnapIndexChange, onHeaderHeightChange } = use(HandleContext);
  const isExpanded = snapIndex === FULL_SNAP_INDEX;
  const pressInIndexRef = useRef(null);
  const toggleSheet = () => onSnapIndexChange(isExpanded ? HALF_SNAP_INDEX : FULL_SNAP_INDEX);

  /** The handle moves with the finger, so the end of a drag can also count as a press. */
  function toggleUnlessDragged() {
    const pressInIndex = pressInIndexRef.current;
    pressInIndexRef.current = null;
    if (pressInIndex === null || pressInIndex === animatedIndex.get()) toggleSheet();
  }

  return (
    <View
      style={styles.handle}
      onLayout={({ nativeEvent }) => onHeaderHeightChange(nativeEvent.layout.height)}
    >
      <Touchable
        label={isExpanded ? 'Show map' : 'Expand list'}
        onPressIn={() => (pressInIndexRef.current = animatedIndex.get())}
        onPress={toggleUnlessDragged}
        // VoiceOver would otherwise tap the center, which the header's control covers.
        onAccessibilityTap={toggleSheet}
        style={[StyleSheet.absoluteFill, styles.toggleButton]}
      >
        <View style={[sheetStyles.handle, styles.grabber]} />
      </Touchable>
      {header}
    </View>
  );
}

/**
 * Ends the list at the tab bar, so that its last row can be scrolled into view. The size follows
 * the next snap point up, which spares the list a layout on each frame of a drag.
 */
function VisibleArea({ snapPoints, children }) {
  const styles = useStyles();
  const { animatedIndex } = useBottomSheet();
  const coveredStyle = useAnimatedStyle(() => {
    const index = Math.ceil(animatedIndex.get() - SNAP_INDEX_TOLERANCE);
    const fullHeight = snapPoints[FULL_SNAP_INDEX];
    return { paddingBottom: fullHeight - (snapPoints[index] ?? fullHeight) + RADIUS.hero };
  });
  return <Animated.View style={[styles.visibleArea, coveredStyle]}>{children}</Animated.View>;
}

/**
 * The sheet over the map. `header` is part of its handle, so it shows at all three `snapPoints`.
 * Only the handle drags: the library would otherwise lock the list's scroll position below the
 * last snap point, and a marker could not bring its row into view.
 */
export function BranchSheet({ snapPoints, onSettle, children, ...handleProps }) {
  const styles = useStyles();
  return (
    <HandleContext value={handleProps}>
      <BottomSheet
        {...DECORATIVE_PROPS}
        index={handleProps.snapIndex}
        snapPoints={snapPoints}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        handleComponent={Handle}
        backgroundComponent={SheetBackground}
        backgroundStyle={styles.background}
        onChange={onSettle}
      >
        <VisibleArea snapPoints={snapPoints}>{children}</VisibleArea>
      </BottomSheet>
    </HandleContext>
  );
}

const useStyles = createThemedStyles(() => ({
  background: { boxShadow: SHADOWS.floating },
  handle: { paddingTop: SPACING.xl, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  toggleButton: { alignItems: 'center', paddingTop: SPACING.sm },
  visibleArea: { flex: 1 },
  grabber: { borderRadius: RADIUS.round },
}));
