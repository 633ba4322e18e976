/** A pattern for the names that begin with some visible text. "Back" alone must be all of the name. */
export function beginningWith(text) {
  if (text instanceof RegExp) return text;
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}${text === 'Back' ? '$' : ''}`);
}
