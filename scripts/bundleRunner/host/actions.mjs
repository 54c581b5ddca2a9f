import {dispatchUserEvent, getFrame} from './fabric.mjs';
import {setPickedFile, sharedFiles} from './fileModules.mjs';
import {getNode, getRole} from './queries.mjs';

const CONTROL_ROLES = ['button', 'checkbox', 'combobox', 'link', 'radio', 'switch', 'tab'];

let textEventCount = 0;

const isNativePicker = ({type}) => /Picker$/.test(type);

const preparePress = ({pattern, role}) => {
  const roles = role ? [role] : CONTROL_ROLES;
  const node = getNode(
    pattern,
    candidate =>
      roles.includes(getRole(candidate)) && !candidate.props.accessibilityState?.disabled,
  );
  const {x, y} = getFrame(node);
  return () => dispatchUserEvent(node, 'topClick', {pageX: x, pageY: y});
};

const findOptionIndex = ({props: {items}}, optionPattern) => {
  const index = items.findIndex(({label}) => new RegExp(optionPattern).test(label));
  if (index === -1) {
    throw new Error(`No option matches /${optionPattern}/: ${items.map(({label}) => label)}`);
  }
  return index;
};

/** Each action finds its target, which is not timed, and returns the function to time. */
export const ACTIONS = {
  launch: () => () => {
    globalThis.evaluateBundle();
    globalThis.RN$AppRegistry.runApplication(globalThis.launchInput.appName, {
      rootTag: 1,
      initialProps: {},
      fabric: true,
    });
  },

  press: preparePress,

  type: ({pattern, text}) => {
    const node = getNode(pattern, ({type}) => /TextInput/.test(type));
    return () => dispatchUserEvent(node, 'topChange', {text, eventCount: ++textEventCount});
  },

  scroll: ({offset}) => {
    const node = getNode('', ({type}) => /ScrollView$/.test(type));
    const metrics = {
      contentOffset: {x: 0, y: offset},
      layoutMeasurement: getFrame(node),
      contentSize: getFrame(node.children[0]),
    };
    return () => dispatchUserEvent(node, 'topScroll', metrics);
  },

  selectInDialog: ({pattern, optionPattern}) => {
    const node = getNode(pattern, isNativePicker);
    const position = findOptionIndex(node, optionPattern);
    return () => dispatchUserEvent(node, 'topSelect', {position});
  },

  selectInWheel: ({optionPattern}) => {
    const node = getNode('', isNativePicker);
    const newIndex = findOptionIndex(node, optionPattern);
    return () => dispatchUserEvent(node, 'topChange', {newIndex});
  },

  pressAndPick: ({file = sharedFiles.at(-1), ...target}) => {
    setPickedFile(file);
    return preparePress(target);
  },

  expectVisible: ({pattern}) => {
    getNode(pattern, () => true);
    return () => {};
  },
};
