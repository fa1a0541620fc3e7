import { validateNewPassphrase } from './passphrase';

it.each(['', '1234567', '🙂🙂🙂🙂', 'e\u0301e\u0301e\u0301e\u0301'])(
  'rejects %j as too short',
  (passphrase) => {
    expect(validateNewPassphrase({ passphrase, confirmation: passphrase })).toEqual({
      passphrase: 'Use at least 8 characters.',
    });
  },
);

it.each(['', 'Password', 'password '])(
  'rejects %j as the confirmation of "password"',
  (confirmation) => {
    expect(validateNewPassphrase({ passphrase: 'password', confirmation })).toEqual({
      confirmation: 'The two passphrases don’t match.',
    });
  },
);

it.each([
  ['12345678', '12345678'],
  ['caf\u00e9 noir', 'cafe\u0301 noir'],
])('accepts %j with the confirmation %j', (passphrase, confirmation) => {
  expect(validateNewPassphrase({ passphrase, confirmation })).toEqual({});
});
