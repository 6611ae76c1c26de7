import { SymbolView } from 'expo-symbols';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/useColors';

import type { IconSymbol } from './icons';

type Props = { symbol: IconSymbol; size?: number; color?: ColorName };

/** Decorative: the control around an icon carries the label. */
export function Icon({ symbol, size = 22, color = 'tintColor' }: Props) {
  const tintColor = useColors()[color];
  const { fontScale } = useWindowDimensions();
  const frame = { width: size, height: size };

  function renderGlyph() {
    if (Platform.OS === 'ios') {
      return <SymbolView name={symbol.ios} size={size} tintColor={tintColor} />;
    }
    if ('solidPath' in symbol) {
      return (
        <Svg {...frame} viewBox="0 0 24 24">
          <Path
            d={symbol.solidPath}
            fill={tintColor}
            stroke={tintColor}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      );
    }
    // expo-symbols draws these as text, which the system text scale would enlarge and clip.
    return (
      <SymbolView
        name={{ android: symbol.android, web: symbol.android }}
        size={size / fontScale}
        tintColor={tintColor}
        style={[frame, styles.centered]}
      />
    );
  }

  return (
    <View aria-hidden style={[frame, styles.centered]}>
      {renderGlyph()}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
