import { getPopoverPosition } from '../popover-position';

const WINDOW_HEIGHT = 800;
// The text is scrolled down by 200.
const CONTAINER = { x: 0, y: -200, width: 390, height: 2000 };

function getPosition(x: number, y: number) {
  return getPopoverPosition({ x, y, width: 40, height: 30 }, CONTAINER, WINDOW_HEIGHT);
}

test('opens below a word in the upper half of the window', () => {
  expect(getPosition(175, 100)).toEqual({
    frame: { left: 35, width: 320, top: 340 },
    arrowX: 160,
    isAboveWord: false,
  });
});

test('opens above a word in the lower half of the window', () => {
  expect(getPosition(175, 700).frame).toEqual({ left: 35, width: 320, bottom: 1110 });
});

test('stays inside the margin while the arrow follows a word at the edge', () => {
  expect(getPosition(320, 100)).toMatchObject({ frame: { left: 54 }, arrowX: 286 });
});
