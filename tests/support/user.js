import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, DeviceEventEmitter, Platform} from 'react-native';

import {toLocalDate} from '~domain/dates';

import {getByName, getInput, normalizeText} from './queries';

const STEP_MS = 50;
const SETTLE_MS = 200;

/** Runs timers in short steps, so that React renders between them as it does in real time. */
export const advanceTime = async (durationMs = SETTLE_MS) => {
  const stepMs = Math.max(STEP_MS, durationMs / 40);
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
  }
};

/** Taps without waiting for the result. The handler's promise is left pending, as on a phone. */
export const tap = element =>
  act(() => {
    if (!element.props.accessibilityState?.disabled) {
      element.props.onClick({currentTarget: element, target: element, nativeEvent: {}});
    }
  });

/** Presses each named control in turn. */
export const press = async (...names) => {
  for (const name of names) {
    await tap(getByName(name));
    await advanceTime();
  }
};

export const type = (label, text) => fireEvent.changeText(getInput(label), text);

export const blur = async label => {
  await fireEvent(getInput(label), 'blur');
  await advanceTime();
};

/** Chooses from a native picker: the dialog on Android, the wheel in a sheet on iOS. */
export const choose = async (fieldLabel, optionLabel) => {
  const isIos = Platform.OS === 'ios';
  if (isIos) {
    await press(fieldLabel);
  }
  const picker = getByName(fieldLabel);
  const index = picker.props.items.findIndex(({label}) =>
    normalizeText(label).startsWith(optionLabel),
  );
  if (index < 0) {
    throw new Error(`No option "${optionLabel}" in the picker "${fieldLabel}"`);
  }
  await fireEvent(picker, isIos ? 'change' : 'select', {
    nativeEvent: {newIndex: index, position: index},
  });
  await (isIos ? press('تم') : advanceTime());
};

export const pickDate = async (platform, fieldLabel, date) => {
  platform.datePicker.openDialog.mockResolvedValue(toLocalDate(date));
  await press(fieldLabel);
  if (Platform.OS === 'ios') {
    await fireEvent(screen.getByTestId('date-wheel'), 'change', toLocalDate(date));
    await press('تم');
  }
};

export const pickFile = (platform, controlName, text) => {
  platform.filePicker.pickTextFile.mockResolvedValue({text});
  return press(controlName);
};

export const enterPin = async pin => {
  for (const digit of pin) {
    await tap(getByName(digit));
  }
  await press('دخول');
};

export const changeAppState = async appState => {
  await act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)),
  );
  await advanceTime();
};

/** A negative duration is a clock set back. */
export const leaveAppFor = async durationMs => {
  const startMs = Date.now();
  await changeAppState('background');
  jest.setSystemTime(startMs + durationMs);
  await changeAppState('active');
};

export const pressHardwareBack = async () => {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
};
