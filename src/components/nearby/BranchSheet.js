import BottomSheet from '@gorhom/bottom-sheet';
import { createContext, use } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../constants/radius';
import { SHADOWS } from '../../constants/shadows';
import { SPACING } from '../../constants/spacing';
import { useSheetStyles } from '../ui/Sheet';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export const HALF_SNAP_INDEX = 1;
const FULL_SNAP_INDEX = 2;
const GRABBER_HIT_SLOP = { top: 24 };

/** The library remounts a handle whose component changes, so its props travel in a context. */
const HandleContext = createContext(null);

function Handle() {
  const styles = useStyles();
  const sheetStyles = useSheetStyles();
  const { header, snapIndex, onSnapIndexChange, onHeaderHeightChange } = use(HandleContext);
  const isExpanded = snapIndex === FULL_SNAP_INDEX;
  return (
    <View
      style={styles.handle}
      onLayout={({ nativeEvent }) => onHeaderHeightChange(nativeEvent.layout.height)}
    >
      <Touchable
        label={isExpanded ? 'Show map' : 'Expand list'}
        hitSlop={GRABBER_HIT_SLOP}
        onPress={() => onSnapIndexChange(isExpanded ? HALF_SNAP_INDEX : FULL_SNAP_INDEX)}
        style={styles.grabberButton}
      >
        <View style={[sheetStyles.handle, styles.grabber]} />
      </Touchable>
      {header}
    </View>
  );
}

/**
 * The sheet over the map. `header` is part of its handle, so it shows at all three `snapPoints`.
 * Only the handle drags: the library would otherwise lock the list's scroll position below the
 * last snap point, and a marker could not bring its row into view.
 */
export function BranchSheet({ snapPoints, children, ...handleProps }) {
  const styles = useStyles();
  const sheetStyles = useSheetStyles();
  return (
    <HandleContext value={handleProps}>
      <BottomSheet
        accessible={false}
        index={handleProps.snapIndex}
        snapPoints={snapPoints}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        handleComponent={Handle}
        backgroundStyle={[sheetStyles.background, styles.background]}
        onChange={handleProps.onSnapIndexChange}
      >
        {children}
      </BottomSheet>
    </HandleContext>
  );
}

const useStyles = createThemedStyles(() => ({
  background: { boxShadow: SHADOWS.floating },
  handle: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  grabberButton: { alignSelf: 'center', paddingHorizontal: SPACING.xxl, paddingVertical: 9 },
  grabber: { borderRadius: RADIUS.round },
}));
