import type {Language} from '@tsumoreshi/core/book/starter-categories';
import type {FastifyReply} from 'fastify';
import {DELETION_WORDS, type Ending} from './deletion-words';
import {html} from './html';
import {sectionOf, sendPage} from './page';

/** With `writeTo`, it offers that mail address in place of signing in. */
export function sendStart(
  reply: FastifyReply,
  language: Language,
  writeTo?: string,
): void {
  const words = DELETION_WORDS[language];
  const [lead, address, label] = writeTo
    ? [words.byMail, `mailto:${writeTo}`, writeTo]
    : [words.lead, `delete-account/sign-in?language=${language}`, words.signIn];
  const body = html`${words.effects.map(sectionOf)}
    <a class="button" href="${address}">${label}</a>
    <a class="button quiet" href="privacy?language=${language}"
      >${words.privacy}</a
    >`;
  sendPage(reply, {language, title: words.title, lead, body});
}

export function sendQuestion(
  reply: FastifyReply,
  language: Language,
  {name, token}: {name: string; token: string},
): void {
  const words = DELETION_WORDS[language];
  sendPage(reply, {
    language,
    title: words.question,
    lead: words.signedInAs(name),
    translatable: false,
    // As plain text, so that the API need not accept URL-encoded forms.
    body: html`${words.effects.map(sectionOf)}
      <form method="post" action="confirm" enctype="text/plain">
        <input type="hidden" name="token" value="${token}" />
        <button class="button danger">${words.confirm}</button>
      </form>
      ${backToStart(language, words.cancel)}`,
  });
}

export function sendEnding(
  reply: FastifyReply,
  language: Language,
  ending: Ending,
): void {
  const {endings, back} = DELETION_WORDS[language];
  const body = backToStart(language, back);
  sendPage(reply, {language, ...endings[ending], translatable: false, body});
}

const backToStart = (language: Language, label: string) =>
  html`<a class="button quiet" href="../delete-account?language=${language}"
    >${label}</a
  >`;
