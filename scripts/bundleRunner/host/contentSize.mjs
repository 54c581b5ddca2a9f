// Estimates the size that a view's content needs, from its styles and the length of its text.
const DEFAULT_FONT_SIZE = 14;
const CHARACTER_WIDTH_EM = 0.45;
const LINE_HEIGHT_EM = 1.5;
const EDGES = {Vertical: ['Top', 'Bottom'], Horizontal: ['Start', 'End']};

export const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

/** Returns a style length in points, or undefined if it is not set or not resolvable. */
export const resolveLength = (length, parentLength) => {
  const points = /%$/.test(length) ? (parseFloat(length) * parentLength) / 100 : length;
  return Number.isFinite(points) ? points : undefined;
};

/** `property` is `margin` or `padding`, and `axis` is `Vertical` or `Horizontal`. */
export const getEdgeSizes = ({props}, property, axis) =>
  EDGES[axis].map(
    edge => resolveLength(props[property + edge] ?? props[property + axis] ?? props[property]) ?? 0,
  );

export const getSpacing = (node, property, axis) =>
  sumBy(getEdgeSizes(node, property, axis), Number);

export const isRow = ({props}) => props.flexDirection === 'row';

export const getGrowFactor = ({props}) => props.flexGrow ?? props.flex ?? 0;

export const getGap = node =>
  (isRow(node) ? node.props.columnGap : node.props.rowGap) ?? node.props.gap ?? 0;

export const listFlowChildren = ({children}) =>
  children.filter(({props}) => props.position !== 'absolute' && props.display !== 'none');

export const getTotalGap = node => getGap(node) * Math.max(0, listFlowChildren(node).length - 1);

export const isText = ({type}) => type === 'RCTText';

export const getText = node =>
  node.type === 'RCTRawText' ? node.props.text : node.children.map(getText).join('');

const getFontSize = ({props}) => props.fontSize ?? DEFAULT_FONT_SIZE;

const getTextWidth = node => getText(node).length * getFontSize(node) * CHARACTER_WIDTH_EM;

const getTextHeight = (node, width) => {
  const lineCount = Math.ceil(getTextWidth(node) / Math.max(1, width));
  const lineHeight = node.props.lineHeight ?? getFontSize(node) * LINE_HEIGHT_EM;
  return Math.min(lineCount, node.props.numberOfLines || Infinity) * lineHeight;
};

const estimateContentWidth = node => {
  const widths = listFlowChildren(node).map(child => estimateWidth(child));
  return isRow(node) ? sumBy(widths, Number) + getTotalGap(node) : Math.max(0, ...widths);
};

const estimateWidth = (node, parentWidth) =>
  resolveLength(node.props.width, parentWidth) ??
  getSpacing(node, 'padding', 'Horizontal') +
    (isText(node) ? getTextWidth(node) : estimateContentWidth(node));

/** The widths of the flow children of `node`, whose own width is `width`. */
export const listChildWidths = (node, width) => {
  const children = listFlowChildren(node);
  const innerWidth = width - getSpacing(node, 'padding', 'Horizontal');
  if (!isRow(node)) {
    return children.map(
      child =>
        resolveLength(child.props.width, innerWidth) ??
        innerWidth - getSpacing(child, 'margin', 'Horizontal'),
    );
  }
  const baseWidths = children.map(child =>
    child.props.flex > 0 ? 0 : Math.min(innerWidth, estimateWidth(child, innerWidth)),
  );
  const freeWidth = Math.max(0, innerWidth - getTotalGap(node) - sumBy(baseWidths, Number));
  const growTotal = sumBy(children, getGrowFactor) || 1;
  return children.map(
    (child, index) => baseWidths[index] + (freeWidth * getGrowFactor(child)) / growTotal,
  );
};

const estimateContentHeight = (node, width) => {
  const widths = listChildWidths(node, width);
  const heights = listFlowChildren(node).map(
    (child, index) =>
      estimateHeight(child, widths[index]) + getSpacing(child, 'margin', 'Vertical'),
  );
  if (!isRow(node)) {
    return sumBy(heights, Number) + getTotalGap(node);
  }
  const lineCount = node.props.flexWrap === 'wrap' ? Math.ceil(sumBy(widths, Number) / width) : 1;
  return Math.max(0, ...heights) * (lineCount || 1);
};

// A committed node is immutable, so its height depends only on its width.
export const estimateHeight = (node, width) => {
  if (node.estimate?.width !== width) {
    const height =
      resolveLength(node.props.height) ??
      getSpacing(node, 'padding', 'Vertical') +
        (isText(node) ? getTextHeight(node, width) : estimateContentHeight(node, width));
    node.estimate = {width, height: Math.max(height, resolveLength(node.props.minHeight) ?? 0)};
  }
  return node.estimate.height;
};
