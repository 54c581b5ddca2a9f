import {normalizePin} from '~domain/pin';

const SALT_BYTE_COUNT = 16;

export const createPinHasher = crypto => {
  const hashPin = (pin, pinSalt) => crypto.hashSha256(`${pinSalt}${normalizePin(pin)}`);

  return {
    /** Returns the settings fields for `pin`; without one, the fields of a ledger with no lock. */
    createPinSettings: pin => {
      const pinSalt = pin ? crypto.createRandomHex(SALT_BYTE_COUNT) : null;
      return {pinSalt, pinHash: pin ? hashPin(pin, pinSalt) : null};
    },
    matchesPin: (pin, {pinHash, pinSalt}) => hashPin(pin, pinSalt) === pinHash,
  };
};
