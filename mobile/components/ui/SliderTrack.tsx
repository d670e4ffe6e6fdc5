import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { sizes } from '@/constants/theme';
import { playStepHaptic } from '@/services/device/haptics';

interface SliderTrackProps {
  label: string;
  value: number;
  /** Also the smallest value. */
  step: number;
  max: number;
  onChange: (value: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const DRAG_THRESHOLD: [number, number] = [-8, 8];
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Sets a value by tap, horizontal drag or screen reader. A vertical drag scrolls instead. */
export function SliderTrack({
  label,
  value,
  step,
  max,
  onChange,
  style,
  children,
}: SliderTrackProps) {
  const [width, setWidth] = useState(1);

  function setValue(requestedValue: number): void {
    const newValue = Math.min(max, Math.max(step, requestedValue));
    if (newValue === value) return;
    playStepHaptic();
    onChange(newValue);
  }
  const setValueAtPosition = ({ x }: { x: number }) =>
    setValue(Math.ceil(((x / width) * max) / step) * step);

  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX(DRAG_THRESHOLD)
      .failOffsetY(DRAG_THRESHOLD)
      .runOnJS(true)
      .onUpdate(setValueAtPosition),
    Gesture.Tap().maxDistance(DRAG_THRESHOLD[1]).runOnJS(true).onStart(setValueAtPosition),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // role="slider" sets no trait on iOS, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        // The native props are integers, so the value is reported in steps.
        aria-valuemax={max / step}
        aria-valuenow={value / step}
        aria-valuetext={`${value}/${max}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          setValue(nativeEvent.actionName === 'increment' ? value + step : value - step)
        }
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.track, style]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
