const PHONE_NUMBER_PATTERN = /[+(]?\d[\d ().-]*\d/g;
const MIN_DIGIT_COUNT = 6;
const MAX_DIGIT_COUNT = 15;

/** Finds the phone numbers in free text, each as `{ text, url }` with a `tel:` URL. */
export function findPhoneNumbers(freeText) {
  return (freeText.match(PHONE_NUMBER_PATTERN) ?? []).flatMap((text) => {
    // The trunk prefix in `+61 (0)4…` is not dialled.
    const number = text.replace(/^(\+\d+) ?\(0\)/, '$1').replace(/[^\d+]/g, '');
    const digitCount = number.replace('+', '').length;
    const isPhoneNumber = digitCount >= MIN_DIGIT_COUNT && digitCount <= MAX_DIGIT_COUNT;
    return isPhoneNumber ? [{ text, url: `tel:${number}` }] : [];
  });
}
