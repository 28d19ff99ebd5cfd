import { maxFontScales, sizes, spacing } from '@portside/theme';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';

interface SwipeToDeleteProps extends PropsWithChildren {
  isEnabled: boolean;
  onDelete: () => void;
}

const BUTTON_WIDTH = sizes.touchTarget * 2;

/** Reveals a Delete button. VoiceOver cannot swipe, so the child must offer an action of its own. */
export function SwipeToDelete({ isEnabled, onDelete, children }: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function renderButton(progress: Animated.AnimatedInterpolation<number>) {
    // The row is translucent, so the button slides in beside it instead of lying under it.
    const translateX = progress.interpolate({ inputRange: [0, 1], outputRange: [BUTTON_WIDTH, 0] });
    return (
      <View aria-hidden={!isOpen} style={styles.slot}>
        <Animated.View style={[styles.slot, { transform: [{ translateX }] }]}>
          <Touchable
            role="button"
            label={t('actions.delete')}
            onPress={() => onDelete()}
            style={styles.button}
          >
            <Icon icon={Trash} color="onFill" />
            <Text variant="label" color="onFill" maxFontSizeMultiplier={maxFontScales.title}>
              {t('actions.delete')}
            </Text>
          </Touchable>
        </Animated.View>
      </View>
    );
  }

  return (
    <Swipeable
      enabled={isEnabled}
      overshootRight={false}
      renderRightActions={renderButton}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slot: { flexDirection: 'row' },
  button: {
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.destructive,
  },
}));
