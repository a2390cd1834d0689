const isText = ({ type }) => type === 'Text';
const isAccessible = ({ props }) => props.accessible === true;
const isControl = ({ type, props }) =>
  type === 'TextInput' || /Switch$/.test(type) || (props.accessible && props.onClick);

/** Defects that a browser tolerates and a phone does not, as predicates over host elements. */
const rules = {
  'string outside Text': (element) =>
    !isText(element) && element.children?.some((child) => typeof child === 'string'),
  'control inside an accessible view, where VoiceOver cannot reach it': (element, ancestors) =>
    isControl(element) &&
    ancestors.some(isAccessible) &&
    !ancestors.some(({ props }) => props['aria-hidden']),
  'image or progress bar that is not accessible': (element) =>
    ['img', 'progressbar'].includes(element.props.role) &&
    !isText(element) &&
    !isAccessible(element),
  'scroll view that consumes the first tap while the keyboard is open': ({ type, props }) =>
    type === 'RCTScrollView' && props.keyboardShouldPersistTaps !== 'handled',
};

/** Lists the rule violations in `node`, a result of `screen.toJSON()`. */
export function findNativeViolations(node, ancestors = []) {
  if (Array.isArray(node)) return node.flatMap((child) => findNativeViolations(child, ancestors));
  if (!node?.type) return [];
  const label = node.props.accessibilityLabel ?? node.props['aria-label'] ?? node.type;
  const violations = Object.entries(rules)
    .filter(([, isViolated]) => isViolated(node, ancestors))
    .map(([description]) => `${label}: ${description}`);
  return [...violations, ...findNativeViolations(node.children, [...ancestors, node])];
}
