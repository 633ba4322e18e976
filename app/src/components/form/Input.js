import { createContext, createElement, use, useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { FONTS, TYPE } from '../../constants/theme';
import { useTheme } from '../Theme';
import { fieldBox } from './Field';

/** A sheet hands down its own kind of text input. */
export const TextInputContext = createContext(null);

/** What Enter does in a browser. A phone's return key only puts the keyboard away. */
export const SubmitContext = createContext(undefined);

export const INPUT_TEXT = {
  flex: 1,
  minWidth: 0,
  minHeight: 46,
  padding: 0,
  fontFamily: FONTS.medium,
  ...Platform.select({ web: { fontSize: '1rem', outlineStyle: 'none' }, default: { fontSize: TYPE.md[0] } }),
};

export default function Input({ label, before, after, hasError, onBlur, ...props }) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusRing = { boxShadow: `0 0 0 1px ${hasError ? colors.loss : colors.brand}` };
  return (
    <View className={fieldBox({ hasError, isFocused })} style={isFocused ? focusRing : undefined}>
      {before}
      {createElement(use(TextInputContext) ?? TextInput, {
        'aria-label': label,
        'aria-invalid': hasError,
        style: { ...INPUT_TEXT, color: colors.ink },
        placeholderTextColor: colors.muted,
        keyboardAppearance: isDark ? 'dark' : 'light',
        autoComplete: 'off',
        onSubmitEditing: Platform.select({ web: use(SubmitContext) }),
        onFocus: () => setIsFocused(true),
        onBlur() {
          setIsFocused(false);
          onBlur?.();
        },
        ...props,
      })}
      {after}
    </View>
  );
}
