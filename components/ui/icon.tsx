import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type TintName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

/** The icon that content names, or a generic one if this release's font lacks it. */
export function parseIconName(name: string): IconName {
  return name in MaterialIcons.glyphMap ? (name as IconName) : 'work';
}

interface IconProps {
  name: IconName;
  size?: number;
  tint?: TintName;
  color?: string;
}

export function Icon({ name, size = 22, tint, color }: IconProps): ReactNode {
  const theme = useTheme();
  const themeColor = tint ? theme.tints[tint].text : theme.text;
  return <MaterialIcons aria-hidden name={name} size={size} color={color ?? themeColor} />;
}

export function RadioIcon({ isChecked }: { isChecked: boolean }): ReactNode {
  return isChecked ? (
    <Icon name="check-circle" tint="accent" />
  ) : (
    <Icon name="radio-button-unchecked" tint="neutral" />
  );
}

interface IconTileProps {
  name: IconName;
  tint: TintName;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ name, tint, size = 44, isRound }: IconTileProps): ReactNode {
  const backgroundColor = useTheme().tints[tint].container;
  const borderRadius = isRound ? RADIUS.pill : RADIUS.tile;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor, borderRadius }]}>
      <Icon name={name} tint={tint} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
