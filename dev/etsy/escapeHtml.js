// Etsy's own spelling: an apostrophe is a number, the rest have names.
const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

export const escapeHtml = (text) => String(text).replace(/[&<>"']/g, (mark) => ESCAPES[mark]);
