import type { ComponentPropsWithRef } from 'react';
import { Text } from 'react-native';

import type { ColorName } from '../theme/colors';
import { MAXIMUM_TEXT_SCALES, TEXT_STYLES, type TextVariant } from '../theme/tokens';
import { useColors } from '../theme/useColors';

type Props = ComponentPropsWithRef<typeof Text> & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'primaryLabelColor',
  isCentered = false,
  style,
  ...textProps
}: Props) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAXIMUM_TEXT_SCALES[variant]}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
