// Finds views as a screen reader does: by accessible name, among those that are not hidden.
import {getText, isText} from './contentSize.mjs';
import {surface} from './fabric.mjs';

const DIRECTION_MARKS = /[\u200e\u200f\u2066-\u2069]/g;

const isHidden = ({props}) =>
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants' ||
  props.display === 'none' ||
  props.activityState === 0;

const listVisibleNodes = (nodes = surface.rootNodes) =>
  nodes.filter(node => !isHidden(node)).flatMap(node => [node, ...listVisibleNodes(node.children)]);

const getName = node =>
  (node.props.accessibilityLabel ?? (isText(node) ? getText(node) : ''))
    .replace(DIRECTION_MARKS, '')
    .replace(/\s/g, ' ');

export const getRole = ({props}) => props.role ?? props.accessibilityRole;

/** Returns the first visible view that passes `predicate` and whose name matches `pattern`. */
export const getNode = (pattern, predicate) => {
  const node = listVisibleNodes().find(
    candidate => predicate(candidate) && new RegExp(pattern).test(getName(candidate)),
  );
  if (!node) {
    const names = new Set(listVisibleNodes().map(getName).filter(Boolean));
    throw new Error(`No view matches /${pattern}/. Visible names: ${[...names].join(' | ')}`);
  }
  return node;
};
