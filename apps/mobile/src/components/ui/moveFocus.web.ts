export function moveFocusTo(element: HTMLElement): void {
  element.tabIndex = -1;
  // It only marks a place to read from, and takes no input.
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}
