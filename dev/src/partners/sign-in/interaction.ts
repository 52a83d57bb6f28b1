import {randomUUID} from 'node:crypto';
import type {IncomingMessage, ServerResponse} from 'node:http';
import {text} from 'node:stream/consumers';
import type {Language} from '@tsumoreshi/core/book/starter-categories';
import type {Mailer} from '@tsumoreshi/server/src/platform/mail/mailer';
import type {InteractionResults, Provider} from 'oidc-provider';
import {z} from 'zod';
import {languageOf, sendPage, type Page} from '../page';
import {codeForm, emailForm} from './forms';
import {MailedCodes} from './mailed-codes';
import {WORDS} from './words';

type Step = {show: Page} | {finish: InteractionResults};

/** The pages between the provider's two redirects: ask for an address, mail it a code, check the code. */
export function signInPages(
  provider: Provider,
  mailer: Mailer,
  admit: (email: string) => Promise<InteractionResults>,
) {
  const codes = new MailedCodes();

  async function mailCode(
    id: string,
    language: Language,
    typed: string,
  ): Promise<Page> {
    const email = typed.normalize('NFKC').trim().toLowerCase();
    if (!z.email().safeParse(email).success) {
      return emailForm(language, typed, 'badAddress');
    }
    try {
      await mailer.send({
        key: randomUUID(),
        to: email,
        ...WORDS[language].mail(codes.issue(id, email)),
      });
      return codeForm(language, email);
    } catch {
      codes.withdraw(id);
      return emailForm(language, typed, 'notSent');
    }
  }

  async function checkCode(
    id: string,
    language: Language,
    typed: string,
  ): Promise<Step> {
    const email = codes.sentTo(id) ?? '';
    switch (codes.check(id, typed)) {
      case 'right':
        return {finish: await admit(email)};
      case 'wrong':
        return {show: codeForm(language, email, 'wrong')};
      case 'spent':
        return {show: emailForm(language, email, 'spent')};
    }
  }

  async function stepFor(
    id: string,
    language: Language,
    request: IncomingMessage,
  ): Promise<Step> {
    if (request.method === 'POST') {
      const form = new URLSearchParams(await text(request));
      const code = form.get('code');
      return code === null
        ? {show: await mailCode(id, language, form.get('email') ?? '')}
        : checkCode(id, language, code);
    }
    const query = new URL(request.url ?? '', provider.issuer).searchParams;
    if (query.has('cancel')) {
      return {finish: {error: 'access_denied'}};
    }
    const email = codes.sentTo(id);
    if (email && !query.has('again')) {
      return {show: codeForm(language, email)};
    }
    codes.withdraw(id);
    return {show: emailForm(language, email)};
  }

  return async (request: IncomingMessage, response: ServerResponse) => {
    const language = languageOf(request);
    try {
      const {uid} = await provider.interactionDetails(request, response);
      const step = await stepFor(uid, language, request);
      if ('show' in step) {
        sendPage(response, language, step.show);
      } else {
        await provider.interactionFinished(request, response, step.finish);
      }
    } catch {
      sendPage(response, language, WORDS[language].failed);
    }
  };
}
