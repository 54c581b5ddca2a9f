export const PROGRESS_STEP = 5;

const clampProgress = progress => Math.max(0, Math.min(100, progress));

export const snapProgress = percent =>
  clampProgress(Math.round(percent / PROGRESS_STEP) * PROGRESS_STEP);

/** The next multiple of `step` in its direction: 62.5 goes up to 65, and down to 60. */
export const stepProgress = (progress, step) =>
  clampProgress((Math.floor(progress / step) + 1) * step);

/** Completing a project offers to set its progress to 100. */
export const canRaiseProgress = (previousStatus, {status, progress}) =>
  status === 'completed' && previousStatus !== 'completed' && progress < 100;
