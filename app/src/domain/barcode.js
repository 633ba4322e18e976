export const LONGEST_CODE = 500;

// A camera repeats a code for as long as it sees it. It must be out of view this long to count as another spool.
const OUT_OF_VIEW = 1500;

/** One spelling for each code: a UPC-A, its EAN-13 and its 14-digit form are the same. Other labels stay as they are. */
export function normalizeCode(text) {
  const digits = text.replace(/[\s-]/g, '');
  if (!/^\d+$/.test(digits)) return text.trim();
  return digits.length >= 12 && digits.length <= 14 ? digits.replace(/^0+/, '').padStart(13, '0') : digits;
}

/** Whether a typed product barcode fails its own check digit, which means a slip in typing it. */
export function isMistyped(code) {
  if (!/^\d{13}$/.test(code)) return false;
  return [...code].reduce((total, digit, at) => total + digit * (at % 2 ? 3 : 1), 0) % 10 !== 0;
}

export const spoolTypeWithCode = (spoolTypes, code) =>
  spoolTypes.find((spoolType) => !spoolType.deleted && spoolType.barcodes.includes(code));

/** Returns a test of whether a report from the camera is a new sighting of its code. */
export function createSightings() {
  const lastSeen = new Map();
  return (code, moment) => {
    const isNew = moment - (lastSeen.get(code) ?? -Infinity) > OUT_OF_VIEW;
    lastSeen.set(code, moment);
    return isNew;
  };
}
