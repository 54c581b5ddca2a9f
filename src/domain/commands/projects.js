/** Completing a project offers to set its progress to 100. */
export const canRaiseProgress = (previousStatus, {status, progress}) =>
  status === 'completed' && previousStatus !== 'completed' && progress < 100;
