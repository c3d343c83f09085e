import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeProps,
  type TextStyle,
} from 'react-native';

import { colors, fontFamilies, typeScale } from '../../theme/tokens';
import { MAX_FONT_SCALE } from './Text';

/** The surrounding field shows the focus with its border, so the input has no outline. */
const INPUT_STYLE: TextStyle = {
  color: colors.textPrimary,
  fontFamily: fontFamilies.regular,
  fontSize: typeScale.body.fontSize,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

export interface TextInputProps extends NativeProps {
  ref?: Ref<NativeTextInput>;
}

export function TextInput(props: TextInputProps): ReactElement {
  return (
    <NativeTextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={INPUT_STYLE}
      {...props}
    />
  );
}
