import NativeSlider from '@react-native-community/slider';
import type { ImageURISource } from 'react-native';

import { useTheme } from '@/theme';
import darkThumb from '@assets/controls/slider-thumb-dark.png';
import lightThumb from '@assets/controls/slider-thumb-light.png';

// The library resolves bundled assets, but its type admits only URI sources.
const THUMB_IMAGES = { light: lightThumb, dark: darkThumb };

interface SliderProps {
  /** The accessible name. */
  label: string;
  value: number;
  /** `value` as a screen reader says it, with its unit. */
  valueText: string;
  minimum: number;
  maximum: number;
  step: number;
  onChange: (value: number) => void;
}

export function Slider(props: SliderProps) {
  const { colors, scheme } = useTheme();
  return (
    <NativeSlider
      aria-label={props.label}
      aria-valuemin={props.minimum}
      aria-valuemax={props.maximum}
      aria-valuenow={props.value}
      aria-valuetext={props.valueText}
      value={props.value}
      minimumValue={props.minimum}
      maximumValue={props.maximum}
      step={props.step}
      onValueChange={props.onChange}
      tapToSeek
      thumbImage={THUMB_IMAGES[scheme] as ImageURISource}
      thumbSize={28}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors['border-strong']}
      style={{ height: 44, flexGrow: 0 }}
    />
  );
}
