/**
 * Keeps the layout of screens that are covered by another, as a phone does. In a browser, React
 * Navigation sets `display: none` on them; FlashList then measures empty rows and mounts them all.
 */
export function preserveHiddenScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
