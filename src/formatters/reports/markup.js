const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }
}

/**
 * A template tag for HTML. It escapes every value except the result of another `markup` template, joins arrays, and
 * omits `false`.
 * @returns {{ source: string }}
 */
export function markup(strings, ...values) {
  return new Markup(strings.reduce((source, text, index) => source + renderValue(values[index - 1]) + text));
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => HTML_ENTITIES[character]);
}
