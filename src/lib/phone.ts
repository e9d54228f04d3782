const LANDLINE = /^0[1-9]\d{7,8}$/;
/** An eleven-digit landline always has a 1 after its area code. */
const LONG_LANDLINE = /^(?=\d{11}$)0(?:[26]|[1-9]\d\d?)1/;
const MOBILE = /^3\d{8,9}$/;
const SERVICE = /^(?:(?:800|84[0178]|199)\d{6}|803\d{3})$/;
const SHORT_CODE = /^1(?:\d{2,3}|16\d{3})$/;

/** True when the punctuation suggests a second number, a range or an extension. */
function hintsAtMore(national: string): boolean {
  const [areaCode = '', ...groups] = national.match(/\d+/g) ?? [];
  const marks = national.match(/\D+(?=\d)/g)?.slice(1) ?? [];
  const dashes = marks.filter(mark => mark.includes('-')).length;
  return (
    (groups.length > 0 && areaCode.length > 5) ||
    groups.slice(0, -1).some(group => group.length > 4) ||
    groups.at(-1)?.length === 1 ||
    marks.some(mark => /[/(]/.test(mark)) ||
    (dashes > 0 && dashes < marks.length)
  );
}

/**
 * One Italian number as it is dialled, or nothing if the text could mean
 * anything else. Landlines and mobiles get +39; short and 8xx codes do not.
 */
export function normalisePhone(written: string): string | undefined {
  if (written.length > 60) return undefined;
  const national = written
    .trim()
    .replace(/^tel(?:efono)?[.:]*\s*/i, '')
    .replace(/[‐-―−]/g, '-')
    .replace(
      /^\(?(?:\+\s*|00\s*)39\)?[\s.-]*|^39[\s.-]*(?=\(?0(?:\D*\d){8})/,
      '',
    )
    .replace(/^\(0\)\s*/, '0')
    .replace(/^\(/, '');
  if (!/^\d(?:[\d\s()./-]*\d)?$/.test(national) || hintsAtMore(national)) {
    return undefined;
  }
  const digits = national.replace(/\D/g, '');
  if (SHORT_CODE.test(national) || SERVICE.test(digits)) return digits;
  return [LANDLINE, LONG_LANDLINE, MOBILE].some(form => form.test(digits))
    ? `+39${digits}`
    : undefined;
}

/** A normalised number as Italians print it: "081 8551111". */
export function displayPhone(phone: string): string {
  return phone
    .replace(/^\+39/, '')
    .replace(/^(0[26]|0\d[0159]|0\d{3}|[138]\d\d)(?=\d{6})/, '$1 ');
}
