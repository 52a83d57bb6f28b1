import escapeHtml from 'escape-html';

/** Markup that is safe to send. Only `html` makes it. */
export interface Html {
  markup: string;
}

type Part = string | Html | Html[];

function markupOf(part: Part): string {
  if (Array.isArray(part)) {
    return part.map(markupOf).join('');
  }
  return typeof part === 'string' ? escapeHtml(part) : part.markup;
}

/** A template in which every text stays text. */
export const html = (frame: TemplateStringsArray, ...parts: Part[]): Html => ({
  markup: String.raw({raw: frame}, ...parts.map(markupOf)),
});
