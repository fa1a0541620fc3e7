import type { FormErrors } from '../forms/FormErrors';

export const MIN_PASSPHRASE_LENGTH = 8;

interface NewPassphraseValues {
  passphrase: string;
  confirmation: string;
}

/** Keyboards encode the same visible character in different ways, such as `é` or a wide `Ａ`. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC');
}

export function validateNewPassphrase(
  values: NewPassphraseValues,
): FormErrors<NewPassphraseValues> {
  const passphrase = normalizePassphrase(values.passphrase);
  const codePointCount = Array.from(passphrase).length;
  if (codePointCount < MIN_PASSPHRASE_LENGTH) {
    return { passphrase: `Use at least ${MIN_PASSPHRASE_LENGTH} characters.` };
  }
  if (normalizePassphrase(values.confirmation) !== passphrase) {
    return { confirmation: 'The two passphrases don’t match.' };
  }
  return {};
}
