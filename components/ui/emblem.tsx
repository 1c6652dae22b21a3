import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

import { Icon, type IconName } from './icon';

const OUTER_HEXAGON = '50,5 89,27.5 89,72.5 50,95 11,72.5 11,27.5';
const INNER_HEXAGON = '50,15 80.5,32.5 80.5,67.5 50,85 19.5,67.5 19.5,32.5';

/** An icon on a hexagon, as on badges. */
export function Emblem({ icon, color, size }: { icon: IconName; color: string; size: number }): ReactNode {
  return (
    <View style={[styles.emblem, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Polygon
            points={OUTER_HEXAGON}
            fill={color}
            stroke={color}
            strokeWidth={8}
            strokeLinejoin="round"
          />
          <Polygon
            points={INNER_HEXAGON}
            fill={COLORS.onFill}
            fillOpacity={0.14}
            stroke={COLORS.onFill}
            strokeOpacity={0.45}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Icon name={icon} color={COLORS.onFill} size={Math.round(size * 0.4)} />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center' },
});
