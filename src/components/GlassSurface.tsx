import { GlassView, isGlassEffectAPIAvailable } from 'expo-glass-effect';
import { use } from 'react';
import { View, type ViewProps } from 'react-native';

import { FLOATING_SHADOW } from '../theme/tokens';
import { SurfaceContext, useColors } from '../theme/useColors';

/** Liquid Glass where the system has it, and a raised surface elsewhere. */
export function GlassSurface({ style, ...viewProps }: ViewProps) {
  const colors = useColors();
  const isOverVideo = use(SurfaceContext) === 'video';
  if (isGlassEffectAPIAvailable())
    return <GlassView {...viewProps} colorScheme={isOverVideo ? 'dark' : 'auto'} style={style} />;
  return (
    <View
      {...viewProps}
      style={[{ backgroundColor: colors.raisedSurface, boxShadow: FLOATING_SHADOW }, style]}
    />
  );
}
