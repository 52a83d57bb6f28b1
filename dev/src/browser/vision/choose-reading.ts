// PaddleOCR reads figures well, but its Chinese model has no kana. Tesseract is the other way round.

const digitsOf = (text: string) => text.normalize('NFKC').replace(/\D/g, '');

/** Both engines' habits: a backslash for ¥, the Chinese 计, spaces between Japanese letters. */
const tidy = (text: string) =>
  text
    .replaceAll('\\', '¥')
    .replaceAll('计', '計')
    .replace(/(?<=[^ -~¥]) +(?=[^ -~¥])/g, '')
    .trim();

/** True for amounts, dates and the totals' labels, where PaddleOCR's reading stands. */
export const isSettled = (paddle: string): boolean =>
  /^[^\p{L}]*\d[^\p{L}]*$|\d{2,4}[年/]\s*\d{1,2}[月/]|^[合小]\s*[计計]/u.test(
    paddle,
  );

export function chooseReading(
  paddle: string,
  tesseract?: {text: string; confidence: number},
): string {
  if (!tesseract) {
    return tidy(paddle);
  }
  const text = tidy(tesseract.text);
  const trusted =
    /[ぁ-ヿ]{2}/.test(text) ||
    (tesseract.confidence >= 50 && digitsOf(text) === digitsOf(paddle));
  return trusted && text ? text : tidy(paddle);
}
