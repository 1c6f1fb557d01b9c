import { useLayoutEffect, useRef, useState } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const ACTION_WIDTH = 88;
const MAX_ACTION_FONT_SCALE = 1.3;

/** Reveals Remove behind a card. `itemId` changes when the list recycles the row. */
export function SwipeToRemove({ itemId, onRemove, children }) {
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const [openItemId, setOpenItemId] = useState(null);
  const isRecycledOpen = openItemId !== null && openItemId !== itemId;

  useLayoutEffect(() => {
    if (!isRecycledOpen) return;
    // `reset` skips the animation, and only `close` disables the tap gesture of an open row.
    swipeableRef.current.reset();
    swipeableRef.current.close();
  }, [isRecycledOpen]);

  function requestRemoval() {
    swipeableRef.current.close();
    onRemove();
  }

  const renderAction = () => (
    <Touchable
      label="Remove"
      aria-hidden={openItemId !== itemId}
      onPress={requestRemoval}
      style={styles.action}
    >
      <Icon name="trash-outline" size={22} color="onBrand" />
      <AppText variant="smallStrong" color="onBrand" maxFontSizeMultiplier={MAX_ACTION_FONT_SCALE}>
        Remove
      </AppText>
    </Touchable>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableWillOpen={() => setOpenItemId(itemId)}
      onSwipeableWillClose={() => setOpenItemId(null)}
      containerStyle={styles.container}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: 'visible' },
  // The negative margin extends the color under the card's rounded corners.
  action: {
    width: ACTION_WIDTH + RADIUS.card,
    marginLeft: -RADIUS.card,
    paddingLeft: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    borderTopRightRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: colors.danger,
  },
}));
