import { type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { fontFamilies, MAX_FONT_SCALE, typography, useTheme } from '@/theme';

import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'className'> {
  ref?: Ref<TextInput>;
  label: string;
  /** For a field whose purpose is visible, such as a search box. `label` stays its accessible name. */
  isLabelHidden?: boolean;
  /** Shown at the end of the label's line. */
  labelAccessory?: ReactNode;
  leading?: ReactNode;
  /** A string is shown as the field's unit. */
  trailing?: ReactNode;
  error?: string;
  /** Shown under the field while there is no `error`. */
  hint?: string;
  /** Overrides the colours of the box while it has neither focus nor an error. */
  restingBoxStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  labelAccessory,
  leading,
  trailing,
  error,
  hint,
  restingBoxStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isHighlighted = isFocused || error !== undefined;
  const highlightColor = error === undefined ? colors.accent : colors.danger;

  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-1">
          <Text variant="footnote" weight="medium" color="secondary" aria-hidden>
            {label}
          </Text>
          {labelAccessory}
        </View>
      )}
      <View
        className="min-h-12 flex-row items-center gap-2 rounded-control border border-border-strong px-3.5"
        style={
          isHighlighted
            ? { borderColor: highlightColor, boxShadow: `inset 0px 0px 0px 1px ${highlightColor}` }
            : restingBoxStyle
        }
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          className="min-h-[46px] min-w-0 flex-1 px-0 py-2.5"
          style={[
            {
              color: colors.primary,
              fontFamily: fontFamilies.medium,
              fontSize: typography.body.fontSize,
              // The box shows the focus, so the input's own outline would be a second one.
              outlineWidth: 0,
              outlineStyle: 'solid',
            },
            style,
          ]}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {typeof trailing === 'string' ? (
          <Text variant="subhead" color="muted">
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </View>
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
