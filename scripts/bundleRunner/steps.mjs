// Describes what a user does, as data for host/actions.mjs. A `name` is a regular expression, or a
// string that equals the accessible name or its part before a comma.

const escapePattern = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

const toPattern = name => (name instanceof RegExp ? name.source : `^${escapePattern(name)}($|،)`);

export const launch = () => ({action: 'launch'});

export const press = (name, role) => ({action: 'press', pattern: toPattern(name), role});

export const type = (name, text) => ({action: 'type', pattern: toPattern(name), text});

/** Scrolls the focused screen's list to `offset` points from its top. */
export const scroll = offset => ({action: 'scroll', offset});

export const expectVisible = name => ({action: 'expectVisible', pattern: toPattern(name)});

/** Answers the document picker with `{name, base64}`, or by default with the last shared file. */
export const pressAndPick = (name, file) => ({...press(name), action: 'pressAndPick', file});

/** Returns the steps that choose the option containing `text` in a picker with few options. */
export const choose = (platform, name, text) => {
  const optionPattern = escapePattern(text);
  return platform === 'android'
    ? [{action: 'selectInDialog', pattern: toPattern(name), optionPattern}]
    : [press(name), {action: 'selectInWheel', optionPattern}, press('تم')];
};
