import {screen} from '@testing-library/react-native';

/** The label of the dashboard's main figure, which no other screen has. */
export const DASHBOARD_LABEL = 'إجمالي المتبقي لدى العملاء';

// Queries see only what a screen reader can reach, and ignore direction marks.

export const normalizeText = text =>
  text
    .replace(/[\u200f\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

const OPTIONS = {normalizer: normalizeText};

const escapePattern = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** The elements whose label is `name`, or starts with it before a comma. */
export const queryAllByName = name =>
  screen.queryAllByLabelText(new RegExp(`^${escapePattern(name)}($|،)`), OPTIONS);

export const getByName = name => {
  const [element] = queryAllByName(name);
  if (!element) {
    throw new Error(`No element is labelled "${name}". Labels: ${listLabels().join(' | ')}`);
  }
  return element;
};

const readLabel = ({props}) => normalizeText(props['aria-label'] ?? props.accessibilityLabel);

export const getLabel = name => readLabel(getByName(name));

/** The matching labels, in tree order. */
export const listLabels = (pattern = /./) =>
  screen.queryAllByLabelText(pattern, OPTIONS).map(readLabel);

export const getInput = label => screen.getByLabelText(label, OPTIONS);

export const queryText = text => screen.queryAllByText(text, OPTIONS)[0] ?? null;

const readText = node => (typeof node === 'string' ? node : node.children.map(readText).join(''));

/** The amount beside the text `label`, such as "70,000 ر.س". */
export const getFigure = label => {
  for (let node = queryText(label); node; node = node.parent) {
    const [amount] = node.queryAll(element => element.props.testID === 'amount');
    if (amount) {
      return normalizeText(readText(amount));
    }
  }
  throw new Error(`No amount is shown beside "${label}"`);
};
