const ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;'};

class Markup {
  constructor(source) {
    this.source = source;
  }
}

const renderValue = value => {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return String(value).replace(/[&<>"']/g, character => ENTITIES[character]);
};

/** A template tag that escapes every value except the result of another `html` template. */
export const html = (strings, ...values) =>
  new Markup(
    strings.reduce((source, text, index) => source + renderValue(values[index - 1]) + text),
  );
