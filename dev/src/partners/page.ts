import type {IncomingMessage, ServerResponse} from 'node:http';
import type {Language} from '@tsumoreshi/core/book/starter-categories';

export const PROGRAMME_NAME = 'Midori Point';

// The partner's own look, which is not the app's.
const STYLE = `
  :root { color-scheme: light dark; --page: #f3f8f5; --card: #fff; --ink: #10231a; --muted: #4f6459;
    --outline: #75897e; --brand: #047857; --link: #047857; --danger: #be123c; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0d1a14; --card: #172a21; --ink: #edf6f1; --muted: #a7bbb0; --link: #6ee7b7; --danger: #fda4af; }
  }
  * { box-sizing: border-box; margin: 0; }
  body { max-width: 28rem; margin: auto; padding: 12px 16px 24px; background: var(--page); color: var(--ink);
    font: 15px/1.6 system-ui, sans-serif; word-break: auto-phrase; }
  header { display: flex; align-items: center; gap: 10px; min-height: 45px; margin-bottom: 12px; font-size: 17px; font-weight: 800; }
  header a { margin-left: auto; font-size: 14px; }
  main { padding: 24px 20px; border-radius: 16px; background: var(--card); box-shadow: 0 1px 4px #0002; }
  h1 { font-size: 22px; line-height: 1.35; }
  h1 + p { margin: 8px 0 20px; color: var(--muted); overflow-wrap: anywhere; }
  h1 + p:last-child { margin-bottom: 0; }
  label { font-size: 13px; font-weight: 700; }
  input, button { width: 100%; min-height: 52px; border-radius: 10px; font: inherit; font-size: 16px; }
  input { margin-top: 4px; padding: 0 14px; border: 1px solid var(--outline); background: none; color: inherit; }
  input[aria-invalid='true'] { --link: var(--danger); border-color: var(--danger); }
  input[name='code'] { font-size: 24px; letter-spacing: 0.3em; text-align: center; }
  button { margin-top: 16px; border: 0; background: var(--brand); color: #fff; font-weight: 700; cursor: pointer; }
  button:active, a:active { opacity: 0.7; }
  a { display: block; padding: 11px 0; color: var(--link); font-weight: 600; text-align: center; }
  form + a { margin: 8px 0 -8px; }
  :focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }
  input:focus-visible { outline-offset: -1px; }
  #fault:not(:empty) { margin-top: 8px; color: var(--danger); font-size: 14px; }
  .card { padding: 96px 0 24px; border-radius: 14px; background: linear-gradient(135deg, #059669, #064e3b);
    color: #fff; font: 700 clamp(17px, 5.6vw, 24px) monospace; text-align: center; user-select: all; }`;

const LOGO = `<svg width="32" height="32" viewBox="0 0 32 32" aria-hidden="true">
  <rect width="32" height="32" rx="9" fill="#047857"/>
  <path d="M8 24C7 13 14 8 24 8c0 10-5 17-16 16Z" fill="#fff"/><path d="m7 25 11-11" stroke="#047857" stroke-width="1.6"/></svg>`;

export const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

/** The language chosen on the page, or else the first of the two that the browser asks for. */
export function languageOf({url = '', headers}: IncomingMessage): Language {
  const asked =
    /[?&]language=(ja|en)/.exec(url) ??
    /\b(ja|en)\b/.exec(headers['accept-language'] ?? '');
  return asked?.[1] === 'en' ? 'en' : 'ja';
}

export interface Page {
  title: string;
  lead: string;
  html?: string;
}

export function renderPage(
  language: Language,
  {title, lead, html}: Page,
): string {
  const otherLanguage =
    language === 'ja'
      ? '<a href="?language=en" lang="en">English</a>'
      : '<a href="?language=ja" lang="ja">日本語</a>';
  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1"><link rel="icon" href="data:,">
    <title>${title} | ${PROGRAMME_NAME}</title><style>${STYLE}</style></head>
    <body><header>${LOGO}${PROGRAMME_NAME}${html ? otherLanguage : ''}</header>
    <main><h1>${title}</h1><p>${escapeHtml(lead)}</p>${html ?? ''}</main></body></html>`;
}

export function sendPage(
  response: ServerResponse,
  language: Language,
  page: Page,
): void {
  response
    .writeHead(200, {
      'content-type': 'text/html; charset=utf-8',
      'cache-control': 'no-store',
    })
    .end(renderPage(language, page));
}
