import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING, type TintName } from '@/constants/theme';
import type { TileBoard } from '@/hooks/use-tile-board';

import { Tile, TilePlaceholder } from './tile';

interface TileAnswerProps {
  board: TileBoard;
  /** The tint of the tile at each position in the answer. */
  getTint: (position: number) => TintName | undefined;
  style?: StyleProp<ViewStyle>;
}

export function TileAnswer({ board, getTint, style }: TileAnswerProps): ReactNode {
  const { t } = useTranslation();
  const { labels, selection, isDisabled, registerView, toggleTile, dropTile } = board;
  return (
    <View
      ref={registerView('answer')}
      collapsable={false}
      role="group"
      aria-label={t('common.yourAnswer')}
      style={[styles.tiles, style]}
    >
      {selection.map((tileIndex, position) => (
        <Tile
          key={tileIndex}
          ref={registerView(tileIndex)}
          label={labels[tileIndex] ?? ''}
          tint={getTint(position)}
          isDisabled={isDisabled}
          onPress={() => toggleTile(tileIndex)}
          onDrop={(point) => dropTile(tileIndex, point)}
        />
      ))}
    </View>
  );
}

export function TileBank({ board }: { board: TileBoard }): ReactNode {
  const { t } = useTranslation();
  const { labels, selection, isDisabled, toggleTile, dropTile } = board;
  return (
    <View role="group" aria-label={t('common.wordTiles')} style={[styles.tiles, styles.bank]}>
      {labels.map((label, tileIndex) =>
        selection.includes(tileIndex) ? (
          <TilePlaceholder key={tileIndex} label={label} />
        ) : (
          <Tile
            key={tileIndex}
            label={label}
            isDisabled={isDisabled}
            onPress={() => toggleTile(tileIndex)}
            onDrop={(point) => dropTile(tileIndex, point)}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    columnGap: SPACING.sm,
    rowGap: 14,
  },
  bank: { justifyContent: 'center', rowGap: 10 },
});
