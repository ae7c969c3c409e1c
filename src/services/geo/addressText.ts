import type { AddressResult } from '../../../common/api/geo';
import { MAX_DESCRIPTION_LENGTH, normalizeSearchText } from '../../../common/text';

/** "41", "221b", "8–10" or "12/3", but not "5th". */
const HOUSE_NUMBER = /^\d+[a-z]?([-–/]\d+[a-z]?)?$/i;

/** After the street's name, a number of five or more digits is a postcode. */
const POSTCODE = /^\d{5}/;

function splitWords(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

/** Whether one address only reorders, extends or shortens the other. */
export function isSameLocation(firstAddress: string, secondAddress: string): boolean {
  const firstWords = splitWords(normalizeSearchText(firstAddress));
  const secondWords = splitWords(normalizeSearchText(secondAddress));
  return (
    firstWords.every((word) => secondWords.includes(word)) ||
    secondWords.every((word) => firstWords.includes(word))
  );
}

/** The address after the user picks `result`. Many houses are not mapped, so a typed house number is kept. */
export function completeAddress(typedAddress: string, result: AddressResult): string {
  const address = result.precision === 'address' ? result.label : addHouseNumber(typedAddress, result);
  return address.slice(0, MAX_DESCRIPTION_LENGTH);
}

function addHouseNumber(typedAddress: string, { label, precision }: AddressResult): string {
  const [firstWord = '', ...otherWords] = splitWords(typedAddress);
  const labelWords = splitWords(label);
  const leadingNumber = HOUSE_NUMBER.test(firstWord) && firstWord !== labelWords[0] ? firstWord : undefined;
  const trailingNumber = otherWords.find(
    (word) => HOUSE_NUMBER.test(word) && !POSTCODE.test(word) && !labelWords.includes(word),
  );
  if (!leadingNumber && !trailingNumber) {
    return label;
  }
  if (precision === 'area') {
    return typedAddress;
  }
  return leadingNumber ? `${leadingNumber} ${label}` : label.replace(/^[^,]*/, `$& ${trailingNumber}`);
}
