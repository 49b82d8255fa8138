import {type ReactElement, useContext, useEffect, useRef, useState} from 'react';
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import type {ToneColor} from '../theme/createColors';
import {radius, spacing} from '../theme/layout';
import {fontFamilies, MAX_FONT_SCALE} from '../theme/typography';
import {useAppTheme} from '../theme/useAppTheme';
import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {FieldFocusContext} from './FormScrollView';
import {Row} from './Row';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  labelColor?: ToneColor;
  error?: string;
  /** Shows the length of `value` out of `maxLength`. */
  hasCounter?: boolean;
  style?: StyleProp<ViewStyle>;
  inputStyle?: TextInputProps['style'];
}

export function TextField({
  label,
  labelColor = 'secondaryText',
  error,
  hasCounter,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const {colors, dark} = useAppTheme();
  const inputRef = useRef<TextInput>(null);
  const fieldRef = useRef<View>(null);
  const reportFocus = useContext(FieldFocusContext);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.outline;

  useEffect(() => {
    if (!isFocused) return;
    reportFocus?.(fieldRef.current);
    return () => reportFocus?.(null);
  }, [isFocused, reportFocus]);

  return (
    <View ref={fieldRef} style={style}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          styles.box,
          {backgroundColor: colors.card, borderColor: error ? colors.error : validBorderColor},
        ]}
      >
        <Row justify="space-between" aria-hidden>
          <AppText variant="overline" color={labelColor}>
            {label}
          </AppText>
          {hasCounter && (
            <AppText variant="label" color="secondaryText">
              {inputProps.value.length}/{inputProps.maxLength}
            </AppText>
          )}
        </Row>
        <TextInput
          ref={inputRef}
          accessibilityLabel={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          keyboardAppearance={dark ? 'dark' : 'light'}
          disableFullscreenUI
          // The return key closes the keyboard in a multiline field too, which iOS otherwise gives no way to close.
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            {color: colors.text},
            inputStyle,
          ]}
        />
      </Pressable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: spacing.tiny,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  // The box's border shows the focus, so the input has no outline of its own.
  input: {
    minHeight: 34,
    padding: 0,
    fontFamily: fontFamilies.semiBold,
    fontSize: 18,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {minHeight: 64, paddingTop: spacing.tiny, textAlignVertical: 'top'},
});
