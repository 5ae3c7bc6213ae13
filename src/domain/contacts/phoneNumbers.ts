import type { Contact, PhoneNumber } from '../../services/communication/contacts';

const PHONE_NUMBER_PATTERN = /^\+?(?:[\s().-]{0,3}\d){3,15}$/;
/** A shorter number is an extension or a short code, not the national form of a longer one. */
const MIN_SUBSCRIBER_DIGIT_COUNT = 7;

export function isPhoneNumber(text: string): boolean {
  return PHONE_NUMBER_PATTERN.test(text.trim());
}

function getSignificantDigits({ number }: PhoneNumber): string {
  return number.replace(/\D/g, '').replace(/^0+/, '');
}

function isSameNumber(first: PhoneNumber, second: PhoneNumber): boolean {
  const [shorter = '', longer = ''] = [first, second].map(getSignificantDigits).sort((a, b) => a.length - b.length);
  return shorter === longer || (shorter.length >= MIN_SUBSCRIBER_DIGIT_COUNT && longer.endsWith(shorter));
}

/** Returns the distinct numbers of `contact`: those of `preferredType` first, then the default, then mobile ones. */
export function rankPhoneNumbers(contact: Contact, preferredType?: PhoneNumber['type']): PhoneNumber[] {
  const getRank = ({ type, isDefault }: PhoneNumber): number =>
    4 * Number(type === preferredType) + 2 * Number(isDefault) + Number(type === 'mobile');
  return [...contact.phoneNumbers]
    .sort((first, second) => getRank(second) - getRank(first))
    .filter((number, index, numbers) => numbers.findIndex(other => isSameNumber(number, other)) === index);
}
