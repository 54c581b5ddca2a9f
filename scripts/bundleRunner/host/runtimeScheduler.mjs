// React's native scheduler. As on a phone, a render that is not urgent runs in a task of its own,
// after every pending promise; React's JavaScript fallback would run it between two promises.
import {addTimer, getVirtualTimeMs, removeTimer} from './clock.mjs';

const NORMAL_PRIORITY = 3;

const scheduleCallback = (_priority, firstCallback) => {
  const task = {};
  const runCallback = callback => {
    task.timerId = addTimer(() => {
      const continuation = callback(false);
      if (typeof continuation === 'function') {
        runCallback(continuation);
      }
    });
  };
  runCallback(firstCallback);
  return task;
};

export const runtimeScheduler = {
  unstable_ImmediatePriority: 1,
  unstable_UserBlockingPriority: 2,
  unstable_NormalPriority: NORMAL_PRIORITY,
  unstable_LowPriority: 4,
  unstable_IdlePriority: 5,
  unstable_scheduleCallback: scheduleCallback,
  unstable_cancelCallback: task => removeTimer(task.timerId),
  unstable_getCurrentPriorityLevel: () => NORMAL_PRIORITY,
  unstable_shouldYield: () => false,
  unstable_requestPaint: () => {},
  unstable_now: getVirtualTimeMs,
};
