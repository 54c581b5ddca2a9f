import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, DeviceEventEmitter, Platform} from 'react-native';

import {toLocalDate} from '~domain/dates';

import {getByName, getInput, normalizeText} from './queries';

const STEP_MS = 50;
const SETTLE_MS = 200;
const TAP_INTERVAL_MS = 1000;

// Taps have their own clock, so that two taps with a wait between them are never a double tap.
let tapTimeMs = 0;

/** Runs timers in short steps, so that React renders between them as it does in real time. */
export const advanceTime = async (durationMs = SETTLE_MS) => {
  tapTimeMs += TAP_INTERVAL_MS;
  const stepMs = Math.max(STEP_MS, durationMs / 40);
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
  }
};

/** Taps without waiting for the result. The handler's promise is left pending, as on a phone. */
export const tapElement = (element, {timeStamp = tapTimeMs, ...point} = {}) =>
  act(() => {
    if (!element.props.accessibilityState?.disabled) {
      const event = {currentTarget: element, target: element, timeStamp, nativeEvent: point};
      element.props.onClick(event);
    }
  });

/** The second tap lands on `secondName`, which the first one brings to the same point. */
export const doubleTap = async (name, secondName = name) => {
  const touch = {timeStamp: tapTimeMs, pageX: 0, pageY: 0};
  await tapElement(getByName(name), touch);
  await advanceTime();
  await tapElement(getByName(secondName), touch);
  await advanceTime();
};

/** Presses each named control in turn. */
export const press = async (...names) => {
  for (const name of names) {
    await tapElement(getByName(name));
    await advanceTime();
  }
};

export const type = (label, text) => fireEvent.changeText(getInput(label), text);

/** Presses keys at the end of the field's text. A key is a character or "Backspace". */
export const pressKeys = async (label, ...keys) => {
  for (const key of keys) {
    const text = getInput(label).props.value;
    await type(label, key === 'Backspace' ? text.slice(0, -1) : text + key);
  }
};

export const blurInput = async label => {
  await fireEvent(getInput(label), 'blur');
  await advanceTime();
};

/** Chooses from a native picker: the dialog on Android, the wheel in a sheet on iOS. */
export const chooseOption = async (fieldLabel, optionLabel) => {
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
    await tapElement(getByName(digit));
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
