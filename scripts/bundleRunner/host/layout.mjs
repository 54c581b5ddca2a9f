// A reduced flexbox, accurate enough for a list to mount the rows that a phone would. It computes
// sizes and vertical positions; alignment and horizontal positions are left out.
import {
  estimateHeight,
  getEdgeSizes,
  getGap,
  getGrowFactor,
  getSpacing,
  getTotalGap,
  isRow,
  isText,
  listChildWidths,
  listFlowChildren,
  resolveLength,
  sumBy,
} from './contentSize.mjs';

export const WINDOW_FRAME = {x: 0, y: 0, width: 390, height: 844};

const listColumnHeights = (node, innerHeight, widths) => {
  const children = listFlowChildren(node);
  const canOverflow = /ScrollView$/.test(node.type);
  const baseHeights = children.map((child, index) =>
    getGrowFactor(child) > 0 && !canOverflow
      ? 0
      : (resolveLength(child.props.height, innerHeight) ?? estimateHeight(child, widths[index])),
  );
  const margins = sumBy(children, child => getSpacing(child, 'margin', 'Vertical'));
  const usedHeight = sumBy(baseHeights, Number) + margins + getTotalGap(node);
  const heightPerGrowUnit =
    Math.max(0, innerHeight - usedHeight) / (sumBy(children, getGrowFactor) || 1);
  return children.map(
    (child, index) => baseHeights[index] + heightPerGrowUnit * getGrowFactor(child),
  );
};

const listFlowFrames = (node, frame) => {
  const [paddingTop, paddingBottom] = getEdgeSizes(node, 'padding', 'Vertical');
  const innerHeight = frame.height - paddingTop - paddingBottom;
  const widths = listChildWidths(node, frame.width);
  const heights = isRow(node)
    ? widths.map(() => innerHeight)
    : listColumnHeights(node, innerHeight, widths);

  let nextY = frame.y + paddingTop;
  return listFlowChildren(node).map((child, index) => {
    const [marginTop, marginBottom] = getEdgeSizes(child, 'margin', 'Vertical');
    const y = nextY + marginTop;
    if (!isRow(node)) {
      nextY = y + heights[index] + marginBottom + getGap(node);
    }
    return [child, {x: 0, y, width: widths[index], height: heights[index]}];
  });
};

const getAbsoluteFrame = (node, parentFrame) => {
  const {props} = node;
  const top = resolveLength(props.top ?? props.inset, parentFrame.height);
  const bottom = resolveLength(props.bottom ?? props.inset, parentFrame.height);
  const width = resolveLength(props.width, parentFrame.width) ?? parentFrame.width;
  const height =
    resolveLength(props.height, parentFrame.height) ??
    resolveLength(parentFrame.height - top - bottom) ??
    estimateHeight(node, width);
  return {x: 0, y: parentFrame.y + (top ?? 0), width, height};
};

/** Returns a map from each view's tag to `{node, frame, parentFrame}`, in window coordinates. */
export const computeLayout = rootNodes => {
  const layouts = new Map();
  const layOutChildren = (parent, parentFrame) => {
    const absoluteFrames = parent.children
      .filter(child => child.props.position === 'absolute')
      .map(child => [child, getAbsoluteFrame(child, parentFrame)]);
    for (const [node, frame] of [...listFlowFrames(parent, parentFrame), ...absoluteFrames]) {
      layouts.set(node.tag, {node, frame, parentFrame});
      if (!isText(node)) {
        layOutChildren(node, frame);
      }
    }
  };
  layOutChildren({type: 'Root', props: {}, children: rootNodes}, WINDOW_FRAME);
  return layouts;
};
