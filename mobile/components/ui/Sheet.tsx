import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/constants/layout';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { FullScreenModal } from './FullScreenModal';
import { IconButton } from './IconButton';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function SheetHandle() {
  return <View style={styles.handle} />;
}

/** An `entering` animation would pin the sheet to its first layout, before its content has loaded. */
function useSlideInStyle() {
  const offset = useSharedValue(useWindowDimensions().height);
  useEffect(() => offset.set(withTiming(0, { duration: 220 })), [offset]);
  return useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
}

/** A modal bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const slideStyle = useSlideInStyle();
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);
  return (
    <FullScreenModal label={title} onClose={onClose}>
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.scrim, { paddingTop: top }]}>
        <KeyboardAvoidingView behavior="padding" style={layout.fill}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
          <Animated.View style={[layout.contentWidth, styles.sheet, slideStyle]}>
            <GestureDetector gesture={swipeDown}>
              <View collapsable={false} style={styles.header}>
                <SheetHandle />
                <View style={layout.row}>
                  <AppText role="heading" variant="heading" style={layout.fill}>
                    {title}
                  </AppText>
                  <IconButton
                    icon="close"
                    label={t('common.close')}
                    color="muted"
                    onPress={onClose}
                  />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.detail }]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1, minHeight: sizes.touchTarget },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  header: { padding: spacing.sm, paddingTop: spacing.list, paddingLeft: spacing.detail },
  handle: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  content: { gap: spacing.list, paddingHorizontal: spacing.detail },
});
