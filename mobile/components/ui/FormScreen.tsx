import { type ComponentRef, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/constants/layout';
import { colors, spacing } from '@/constants/theme';
import { InvalidFieldContext } from './Field';
import { Screen, type ScreenProps } from './Screen';

interface FormScreenProps extends ScreenProps {
  /** Stays above the keyboard. */
  footer: ReactNode;
  /** Each increase scrolls to the first invalid field. */
  failedSubmitCount: number;
}

function measureTop(view: View, container: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(container, (_left, top) => resolve(top)));
}

export function FormScreen({
  footer,
  failedSubmitCount,
  children,
  ...screenProps
}: FormScreenProps) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const invalidFieldsRef = useRef(new Set<View>());

  const registerInvalidField = useCallback((view: View) => {
    invalidFieldsRef.current.add(view);
    return () => void invalidFieldsRef.current.delete(view);
  }, []);

  useEffect(() => {
    const content = contentRef.current;
    if (!content || invalidFieldsRef.current.size === 0) return;
    void Promise.all([...invalidFieldsRef.current].map((view) => measureTop(view, content))).then(
      (offsets) => scrollRef.current?.scrollTo({ y: Math.min(...offsets) - spacing.list }),
    );
  }, [failedSubmitCount]);

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        bottomOffset={footerHeight + spacing.section}
      >
        <View ref={contentRef} collapsable={false} style={[layout.contentWidth, styles.content]}>
          <InvalidFieldContext value={registerInvalidField}>{children}</InvalidFieldContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        style={[styles.footer, { paddingBottom: bottom }]}
      >
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[layout.contentWidth, styles.footerContent]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.list, padding: spacing.list },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.list, paddingVertical: spacing.md },
});
