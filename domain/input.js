// Parsers for values as people type them. Each returns null for text that it cannot read.

const TIME_PATTERN = /^(\d{1,2}?)(?:[:.,h]?(\d{2}))?(?:([ap])\.?m?\.?)?$/;
const MAX_ROSTER_HOUR = 31;

const removeWhitespace = (text) => text.normalize('NFKC').replace(/\s/g, '');

/** Reads `530`, `5:30`, `0530`, `5.30`, `5:30pm` or `24:20` as minutes since the day's start. */
export function parseTime(text) {
  const match = TIME_PATTERN.exec(removeWhitespace(text).toLowerCase());
  if (!match) return null;
  const [, hourText, minuteText = '0', meridiem] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (minute > 59) return null;
  if (!meridiem) return hour <= MAX_ROSTER_HOUR ? hour * 60 + minute : null;
  if (hour < 1 || hour > 12) return null;
  return ((hour % 12) + (meridiem === 'p' ? 12 : 0)) * 60 + minute;
}

/** Reads a decimal as an integer count of 10^-`decimalCount` units, without floating point. */
function parseScaledInteger(text, decimalCount) {
  const match = /^(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d*)|,(\d{1,2}))?$/.exec(text);
  if (!match || !/\d/.test(text)) return null;
  const fraction = (match[2] ?? match[3] ?? '').replace(/0+$/, '');
  if (fraction.length > decimalCount) return null;
  return Number(match[1].replaceAll(',', '') + fraction.padEnd(decimalCount, '0'));
}

const removeCurrency = (text) => removeWhitespace(text).replace(/^(AUD|AU?)?\$?/i, '');

/** Reads `$1,234.50` as cents. */
export const parseCents = (text) => parseScaledInteger(removeCurrency(text), 2);

/** Reads `$34.5678` as thousandths of a cent. */
export const parseMillicents = (text) => parseScaledInteger(removeCurrency(text), 5);

/** Reads `1.5`, `×1.5` or `12.5%` as a number with at most two decimals. */
export function parseDecimal(text) {
  const hundredths = parseScaledInteger(removeWhitespace(text).replace(/^[x×]|[x×%]$/gi, ''), 2);
  return hundredths === null ? null : hundredths / 100;
}

/** Reads `7:36`, `7h 36m`, `36 min` or decimal hours such as `7.6` as minutes. */
export function parseHours(text) {
  const compact = removeWhitespace(text).toLowerCase();
  const match = /^(?:(\d+)(?::|h(?:ours?|rs?)?))([0-5]?\d)(?:m|mins?)?$|^(\d+)(?:m|mins?)$/.exec(
    compact,
  );
  if (match) return Number(match[1] ?? 0) * 60 + Number(match[2] ?? match[3]);
  const tenThousandths = parseScaledInteger(compact.replace(/h(ours?|rs?)?$/, ''), 4);
  return tenThousandths === null ? null : Math.round((tenThousandths * 60) / 10_000);
}

/** Reads `370, 428`, `370/428` or `370 428` as a list of routes. */
export const parseRoutes = (text) =>
  text.split(/[,;/]/).flatMap((part) => {
    const words = part.split(/\s+/).filter(Boolean);
    const isNamedRoute = words.some((word) => !/\d/.test(word));
    return isNamedRoute ? [words.join(' ')] : words;
  });
