const MAX_TAP_DISTANCE_PIXELS = 10;

/** On a phone, a swipe cancels the press under it. A browser still clicks when a mouse drag ends. */
export function suppressClickAfterDrag(): void {
  let pressX = 0;
  window.addEventListener(
    'pointerdown',
    (event) => (pressX = event.clientX),
    true,
  );
  window.addEventListener(
    'click',
    (event) => {
      // A click from the keyboard has a detail of 0 and no position.
      const isPointerClick = event.detail > 0;
      if (
        isPointerClick &&
        Math.abs(event.clientX - pressX) > MAX_TAP_DISTANCE_PIXELS
      ) {
        event.stopPropagation();
      }
    },
    true,
  );
}
