import type {Language} from '@tsumoreshi/core/book/starter-categories';
import {escapeHtml, type Page} from '../page';
import {WORDS} from './words';

type Fault = keyof typeof WORDS.ja.faults;

function form(
  language: Language,
  field: 'email' | 'code',
  attributes: string,
  fault?: Fault,
) {
  const words = WORDS[language];
  return `<form method="post" action="?language=${language}" novalidate>
    <label for="${field}">${words[field].label}</label>
    <input id="${field}" name="${field}" ${attributes} required autofocus
      aria-describedby="fault" aria-invalid="${Boolean(fault)}">
    <p id="fault" role="alert">${fault ? words.faults[fault] : ''}</p>
    <button type="submit">${words[field].button}</button></form>`;
}

export function emailForm(language: Language, typed = '', fault?: Fault): Page {
  const {email, cancel} = WORDS[language];
  const input = `type="email" autocomplete="email" value="${escapeHtml(typed)}"`;
  return {
    title: email.title,
    lead: email.lead,
    html: `${form(language, 'email', input, fault)}<a href="?cancel">${cancel}</a>`,
  };
}

export function codeForm(
  language: Language,
  sentTo: string,
  fault?: Fault,
): Page {
  const {code, startAgain} = WORDS[language];
  const input = 'inputmode="numeric" autocomplete="one-time-code"';
  return {
    title: code.title,
    lead: code.lead(sentTo),
    html: `${form(language, 'code', input, fault)}<a href="?again&amp;language=${language}">${startAgain}</a>`,
  };
}
