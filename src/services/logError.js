/**
 * Logs an error that the app handles itself. It omits `error.message`, in which a parser or a
 * native module can quote the user's records.
 */
export const logError = (operation, error) => {
  const stackFrames = String(error?.stack).match(/^ +at .*:\d+\)?$/gm) ?? [];
  const cause = [error?.name, error?.code].filter(Boolean).join(' ');
  console.warn([`${operation} failed: ${cause}`, ...stackFrames].join('\n'));
};
