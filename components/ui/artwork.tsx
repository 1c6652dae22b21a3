import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BACKDROPS, CHARACTERS, DEFAULT_BACKDROP } from '@/constants/artwork';
import type { Speaker } from '@/lib/api/types';

const FIGURE_ASPECT_RATIO = 4 / 3;
const BOTH_SPEAKERS: readonly Speaker[] = ['maya', 'daniel'];

export function Avatar({ speaker, size = 44 }: { speaker: Speaker; size?: number }): ReactNode {
  const { name, avatar } = CHARACTERS[speaker];
  return (
    <Image
      source={avatar}
      accessibilityLabel={name}
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}

interface SceneProps {
  height: number;
  unitId?: string;
  speakers?: readonly Speaker[];
  /** The characters' height, when they should leave room above them. */
  figureHeight?: number;
  children?: ReactNode;
}

/** A unit's backdrop with one or both characters in front of it. */
export function Scene({
  height,
  unitId = '',
  speakers = BOTH_SPEAKERS,
  figureHeight = height,
  children,
}: SceneProps): ReactNode {
  const figureWidth = figureHeight * FIGURE_ASPECT_RATIO;
  const spacing = figureHeight * 0.58;
  return (
    <View style={[styles.scene, { height }]}>
      <Image
        aria-hidden
        source={BACKDROPS[unitId] ?? DEFAULT_BACKDROP}
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
      {speakers.map((speaker, index) => {
        const marginLeft = (index - (speakers.length - 1) / 2) * spacing - figureWidth / 2;
        return (
          <Image
            key={speaker}
            aria-hidden
            source={CHARACTERS[speaker].figure}
            style={[styles.figure, { width: figureWidth, height: figureHeight, marginLeft }]}
          />
        );
      })}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
  figure: { position: 'absolute', bottom: 0, left: '50%' },
});
