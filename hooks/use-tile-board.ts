import { type RefCallback, useRef } from 'react';
import type { View } from 'react-native';

import { findDropIndex, insertTile, type Point, type Rectangle } from '@/lib/text/tiles';
import { playHaptic } from '@/services/haptics';

const DROP_MARGIN = 24;

/** Connects a `TileAnswer` with its `TileBank`. */
export interface TileBoard {
  labels: readonly string[];
  /** Indexes into `labels`, in the answer's order. */
  selection: readonly number[];
  isDisabled: boolean;
  toggleTile(tileIndex: number): void;
  dropTile(tileIndex: number, point: Point): void;
  /** Registers the view of the answer area, or of a selected tile, for measuring when a tile is dropped. */
  registerView(key: number | 'answer'): RefCallback<View>;
}

interface TileBoardOptions extends Pick<TileBoard, 'labels' | 'selection' | 'isDisabled'> {
  onChange: (selection: number[]) => void;
}

export function useTileBoard({ labels, selection, isDisabled, onChange }: TileBoardOptions): TileBoard {
  const views = useRef(new Map<number | 'answer', View | null>());

  function measureView(key: number | 'answer'): Promise<Rectangle> {
    return new Promise((resolve) => {
      views.current.get(key)?.measureInWindow((x, y, width, height) => resolve({ x, y, width, height }));
    });
  }

  function changeSelection(newSelection: number[]): void {
    playHaptic('selection');
    onChange(newSelection);
  }

  async function dropTile(tileIndex: number, point: Point): Promise<void> {
    const others = selection.filter((index) => index !== tileIndex);
    const [area, rectangles] = await Promise.all([
      measureView('answer'),
      Promise.all(others.map(measureView)),
    ]);
    const isInsideAnswer = point.y > area.y - DROP_MARGIN && point.y < area.y + area.height + DROP_MARGIN;
    changeSelection(
      isInsideAnswer ? insertTile(selection, tileIndex, findDropIndex(rectangles, point)) : others,
    );
  }

  return {
    labels,
    selection,
    isDisabled,
    toggleTile(tileIndex) {
      const others = selection.filter((index) => index !== tileIndex);
      changeSelection(selection.includes(tileIndex) ? others : [...others, tileIndex]);
    },
    dropTile: (tileIndex, point) => void dropTile(tileIndex, point),
    registerView: (key) => (view) => void views.current.set(key, view),
  };
}
