/** About as far as a finger can slide and still tap. */
const SLOP = 14;

/** A browser ends a mouse's swipe with a click, where a phone ends a finger's with nothing. */
export function keepDragsFromClicking() {
  let pressedAt = 0;
  addEventListener('pointerdown', ({ x }) => (pressedAt = x), true);
  addEventListener(
    'click',
    event => {
      // A key's click has a `detail` of 0.
      if (event.detail > 0 && Math.abs(event.x - pressedAt) > SLOP) {
        event.stopPropagation();
      }
    },
    true,
  );
}
