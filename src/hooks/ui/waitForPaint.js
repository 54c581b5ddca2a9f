/** Resolves once the pending frame is on screen, so that blocking work can follow a spinner. */
export const waitForPaint = () =>
  new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
