import { parsePhoneNumberFromString, type PhoneNumber } from "libphonenumber-js";
import { Memo } from "./memo";

const keys = new Memo<string>(50_000);

/** `callingCode` is the country to assume when the number names none. */
function readNumber(contact: string, callingCode?: string): PhoneNumber | undefined {
  if (contact.includes("@")) return undefined;
  const text = contact.replace(/^\(?00/, "+");
  return parsePhoneNumberFromString(text, { defaultCallingCode: callingCode });
}

/** Equal for the same address, and for "+44 (0)7700 900123" and "0044 7700-900123". */
export function contactKey(contact: string): string {
  if (contact.includes("@")) return contact.trim().toLowerCase();
  return keys.get(contact, () => readNumber(contact)?.getURI() ?? contact.replace(/\D/g, ""));
}

/** As `contactKey`, but a number without its country, "07700 900123", matches too. */
export function isSameContact(a: string | null, b: string | null): boolean {
  if (!a || !b) return false;
  const isAbbreviation = (local: string, full: string): boolean => {
    const callingCode = readNumber(full)?.countryCallingCode;
    return Boolean(callingCode) && readNumber(local, callingCode)?.getURI() === contactKey(full);
  };
  const [keyA, keyB] = [contactKey(a), contactKey(b)];
  // Parsing is slow, and one contact is compared with everyone's.
  if (keyA.slice(-2) !== keyB.slice(-2)) return false;
  return keyA === keyB || isAbbreviation(a, b) || isAbbreviation(b, a);
}
