export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** One line as it was meant: no control or direction marks, single spaces, composed accents. */
export function tidyLine(text: string): string {
  return text
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/[\s\u0000-\u001F]+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Text for matching, without case, accents or apostrophes. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036F'’‘ʼ`´]/g, '');
}

/** Orders by code unit, which suits ISO times and folded names. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}
