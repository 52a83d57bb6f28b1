const LOOKALIKES = ['0689', '147', '27', '358', '56'];

/** Whether faded print makes one digit pass for the other. */
export const looksLike = (digit: string, other: string): boolean =>
  LOOKALIKES.some(group => group.includes(digit) && group.includes(other));

const DIGIT_OF: Record<string, string> = {
  O: '0',
  o: '0',
  D: '0',
  口: '0',
  I: '1',
  l: '1',
  '|': '1',
  S: '5',
  B: '8',
};

/** Restores the digits of a figure that were read as letters. */
export const withDigits = (figure: string): string =>
  figure.replace(/[A-Za-z|口]/g, letter => DIGIT_OF[letter] ?? letter);

export const withoutSpaces = (figure: string): string =>
  figure.replace(/ /g, '');
