/** Lets a button's spinner appear before a long computation blocks the JavaScript thread. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
