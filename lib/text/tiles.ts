export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** How many of the tiles at `rectangles` come before `point` in reading order. */
export function findDropIndex(rectangles: readonly Rectangle[], point: Point): number {
  return rectangles.filter(({ x, y, width, height }) => {
    const isOnEarlierLine = point.y > y + height;
    return isOnEarlierLine || (point.y >= y && point.x > x + width / 2);
  }).length;
}

/** Moves or adds `tileIndex` to `dropIndex`, which counts the other selected tiles. */
export function insertTile(selection: readonly number[], tileIndex: number, dropIndex: number): number[] {
  const others = selection.filter((index) => index !== tileIndex);
  return [...others.slice(0, dropIndex), tileIndex, ...others.slice(dropIndex)];
}
