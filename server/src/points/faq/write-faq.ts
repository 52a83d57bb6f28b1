import type {FaqItem} from '@tsumoreshi/core/api/faq';
import type {Language} from '@tsumoreshi/core/book/starter-categories';
import {FAQ_IDS, type FaqFacts} from './faq-words';
import {en} from './faq.en';
import {ja} from './faq.ja';

export function writeFaq(language: Language, facts: FaqFacts): FaqItem[] {
  const words = {ja, en}[language](facts);
  return FAQ_IDS.flatMap((id, order) => {
    const item = words[id];
    return item
      ? {
          id,
          order,
          question: item.question,
          answer: item.answer.filter(Boolean).join('\n\n'),
        }
      : [];
  });
}
