import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { useWording } from '../../hooks/useWording';
import { layout } from './layout';
import { Text } from './Text';

const RISE_PT = 120;
const DRAG_TO_CLOSE_PT = 80;
const SETTLE = { duration: 220, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  title: string;
  onClose(): void;
  children?: ReactNode;
  footer?: ReactNode;
}

/** A bottom sheet that fills a modal route. */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const { top, bottom } = useSafeAreaInsets();
  const drop = useSharedValue(RISE_PT);
  useEffect(() => drop.set(withTiming(0, SETTLE)), [drop]);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => (translationY > DRAG_TO_CLOSE_PT ? onClose() : drop.set(withTiming(0, SETTLE))));

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top + space.xl }]}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, layout.noFocusRing]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom: bottom + space.md }, position]}
      >
        <GestureDetector gesture={drag}>
          <View style={styles.head}>
            <View style={styles.handle} />
            <Text variant="heading" role="heading">
              {title}
            </Text>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          tabIndex={0}
          contentContainerStyle={[layout.stack, styles.inset]}
        >
          {children}
        </ScrollView>
        {footer && <View style={[layout.tightStack, styles.inset, styles.footer]}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** The same sheet over the current screen, for as long as it is rendered. */
export function Prompt(props: SheetProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView>
        <Sheet {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  head: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.line },
  inset: { paddingHorizontal: space.lg },
  footer: { paddingTop: space.lg },
}));
