const DIGIT_NUMERALS = '零一二三四五六七八九';
const UNITS_IN_GROUP = ['', '十', '百', '千'];
const GROUP_SIZE = UNITS_IN_GROUP.length;
const MAX_QUANTITY_DIGIT_COUNT = 2 * GROUP_SIZE;
const LEADING_MEASURE_WORD = /^[个只本条张位名次天岁棵朵头匹辆块件双支颗片座首]/;
const NUMBER_OR_CODE_POINT = /(\d+)(?:\.(\d+))?|[^]/gu;

function spellEachDigit(digits: string): string[] {
  return [...digits].map((digit) => DIGIT_NUMERALS.charAt(Number(digit)));
}

/** Spells `digits` with positional units: "105" gives 一百, 零, 五. */
function spellQuantity(digits: string): string[] {
  return spellEachDigit(digits).map((numeral, index) => {
    const exponent = digits.length - 1 - index;
    const unit = UNITS_IN_GROUP[exponent % GROUP_SIZE];
    const groupUnit = exponent === GROUP_SIZE ? '万' : '';
    if (numeral === '零') return unit !== '' && digits[index + 1] !== '0' ? numeral : groupUnit;
    return index === 0 && numeral === '一' && unit === '十' ? unit : `${numeral}${unit}${groupUnit}`;
  });
}

function spellInteger(digits: string, textBefore: string, textAfter: string): string[] {
  if (digits === '2' && !textBefore.endsWith('第') && LEADING_MEASURE_WORD.test(textAfter)) return ['两'];
  const isYear = /^(?!\d000)\d{4}$/.test(digits) && textAfter.startsWith('年');
  const isIdentifier = digits.startsWith('0') || digits.length > MAX_QUANTITY_DIGIT_COUNT;
  return isYear || isIdentifier ? spellEachDigit(digits) : spellQuantity(digits);
}

function prefixFirst(prefix: string, spellings: string[]): string[] {
  return spellings.map((spelling, index) => (index === 0 ? prefix + spelling : spelling));
}

/**
 * Returns what is spoken for each code point of `text`. A digit becomes zero or more Han numerals: "20" gives
 * ["二十", ""]. Any other character is unchanged.
 */
export function spellOutDigits(text: string): string[] {
  const asciiDigitText = text.replace(/[０-９]/g, (digit) => digit.normalize('NFKC'));
  return [...asciiDigitText.matchAll(NUMBER_OR_CODE_POINT)].flatMap((match) => {
    const [matchedText, integer, fraction] = match;
    if (integer === undefined) return [matchedText];
    const textBefore = asciiDigitText.slice(0, match.index);
    const spellings = spellInteger(integer, textBefore, asciiDigitText.slice(match.index + integer.length));
    if (fraction !== undefined) spellings.push('', ...prefixFirst('点', spellEachDigit(fraction)));
    const isPercentage = /[%％]/.test(asciiDigitText.charAt(match.index + matchedText.length));
    return isPercentage ? prefixFirst('百分之', spellings) : spellings;
  });
}
