const MAX_CLICK_DISTANCE = 16;

/** A browser sends a click at the end of a mouse drag. On a phone, a gesture cancels the press. */
export function cancelClicksAfterDrags(): void {
  let pointerDownX = 0;
  document.addEventListener('pointerdown', (event) => (pointerDownX = event.clientX), true);
  document.addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientX - pointerDownX) > MAX_CLICK_DISTANCE) {
        event.stopPropagation();
      }
    },
    true,
  );
}
