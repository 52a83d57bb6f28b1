import type {Language} from '@tsumoreshi/core/book/starter-categories';
import type {FastifyReply} from 'fastify';
import {createZodDto} from 'nestjs-zod';
import {z} from 'zod';
import {html, type Html} from './html';

export const pageLanguage = z.enum(['ja', 'en']).catch('ja');

export class PageQueryDto extends createZodDto(
  z.object({language: pageLanguage}),
) {}

export interface Section {
  heading: string;
  points: string[];
}

interface Page {
  language: Language;
  title: string;
  lead: string;
  body: Html | Html[];
  /** False for a step that cannot be loaded again in the other language. */
  translatable?: boolean;
}

const APP_NAMES = {ja: 'つもレシ', en: 'Tsumoreshi'};

const OTHER_LANGUAGE = {
  ja: html`<a href="?language=en" lang="en">English</a>`,
  en: html`<a href="?language=ja" lang="ja">日本語</a>`,
};

const STYLE = html`<style>
  :root {
    color-scheme: light dark;
    --page: #f8fafc;
    --card: #fff;
    --edge: #dbeafe;
    --ink: #0f172a;
    --link: #4f46e5;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --page: #0f172a;
      --card: #1e293b;
      --edge: #1e3a8a;
      --ink: #f1f5f9;
      --link: #a5b4fc;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    background: var(--page);
    color: var(--ink);
    font:
      15px/1.7 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 56px;
    padding: 0 max(16px, 50% - 304px);
    background: #5f62f0;
    color: #fff;
    font-size: 17px;
    font-weight: 800;
  }
  header a {
    padding: 10px 0;
    color: inherit;
    font-size: 14px;
  }
  main {
    display: grid;
    gap: 16px;
    max-width: 640px;
    margin: auto;
    padding: 24px 16px 40px;
  }
  h1 {
    font-size: 22px;
    line-height: 1.4;
    word-break: auto-phrase;
  }
  h2 {
    font-size: 17px;
  }
  section {
    padding: 16px;
    border: 1px solid var(--edge);
    border-radius: 12px;
    background: var(--card);
  }
  ul {
    padding-left: 20px;
  }
  li {
    margin-top: 8px;
  }
  .button {
    display: grid;
    place-items: center;
    width: 100%;
    min-height: 56px;
    padding: 8px 12px;
    border: 0;
    border-radius: 12px;
    background: #5f62f0;
    color: #fff;
    font: inherit;
    font-weight: 800;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
  }
  .button:active {
    opacity: 0.7;
  }
  .danger {
    background: #e11d48;
  }
  .quiet {
    background: none;
    color: var(--link);
  }
</style>`;

export const sectionOf = ({heading, points}: Section): Html =>
  html`<section>
    <h2>${heading}</h2>
    <ul>
      ${points.map(point => html`<li>${point}</li>`)}
    </ul>
  </section>`;

export function sendPage(
  reply: FastifyReply,
  {language, title, lead, body, translatable = true}: Page,
): void {
  const name = APP_NAMES[language];
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} | ${name}</title>
        ${STYLE}
      </head>
      <body>
        <header>${name}${translatable ? OTHER_LANGUAGE[language] : ''}</header>
        <main>
          <h1>${title}</h1>
          <p>${lead}</p>
          ${body}
        </main>
      </body>
    </html>`;
  reply.type('text/html; charset=utf-8').send(page.markup);
}
