import {withoutSeparators} from '../text';

/** Crockford's base 32, which leaves out the letters that look like digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const INVITATION_CODE_LENGTH = 12;

const inGroups = (characters: string) =>
  characters.replace(/(.{4})(?=.)/gu, '$1-');

/** Takes five bits from each random byte. */
export const invitationCodeFrom = (random: Uint8Array): string =>
  inGroups(
    Array.from(random, byte => ALPHABET[byte % ALPHABET.length]).join(''),
  );

/** A code as it was issued, from however it was typed, or from the whole message that it was sent in. */
export function readInvitationCode(typed: string): string {
  const message = typed.normalize('NFKC').toUpperCase();
  const code = /\b\w{4}-\w{4}-\w{4}\b/.exec(message)?.[0] ?? message;
  return inGroups(
    withoutSeparators(code).replace(/O/g, '0').replace(/[IL]/g, '1'),
  );
}
