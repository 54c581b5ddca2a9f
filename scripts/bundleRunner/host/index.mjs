// Runs inside the engine, beside the bundle: performs `launchInput.steps` and prints the result.
import {ACTIONS} from './actions.mjs';
import {advanceClock, installClock} from './clock.mjs';
import {describeError, errors, installErrorTracking, recordError} from './errors.mjs';
import {surface} from './fabric.mjs';
import {sharedFiles, storage} from './fileModules.mjs';
import {installNativeModules} from './nativeModules.mjs';
import {getJavaScriptTimeMs} from './stopwatch.mjs';

// A step includes its transitions. Longer timers, such as a toast's, run between steps.
const STEP_DURATION_MS = 700;
const STEP_INTERVAL_MS = 400;

const {launchInput, print, profiler} = globalThis;

const measureStep = async step => {
  const performAction = ACTIONS[step.action](step);
  Object.assign(surface, {commitCount: 0, createdTypes: []});
  if (step.isProfiled) {
    profiler.start();
  }
  const startMs = getJavaScriptTimeMs();
  performAction();
  await advanceClock(STEP_DURATION_MS, STEP_DURATION_MS);
  return {
    timeMs: getJavaScriptTimeMs() - startMs,
    profile: step.isProfiled ? profiler.stop() : undefined,
    commitCount: surface.commitCount,
    createdTypes: [...surface.createdTypes],
  };
};

const runSteps = async () => {
  const measurements = [];
  try {
    for (const step of launchInput.steps) {
      const measurement = await measureStep(step);
      await advanceClock(STEP_INTERVAL_MS);
      if (errors.length > 0) {
        break;
      }
      measurements.push(measurement);
    }
  } catch (error) {
    recordError(describeError(error));
  }
  print(JSON.stringify({measurements, errors, storage, sharedFiles}));
};

installClock();
installErrorTracking();
installNativeModules();
runSteps();
