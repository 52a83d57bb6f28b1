import type {FastifyPluginAsync} from 'fastify';

const FONT_FOLDERS = {
  'NotoSansJP-Medium': '/assets/app/src/assets/fonts',
  'NotoSansJP-ExtraBold': '/assets/app/src/assets/fonts',
  Ionicons: '/vendor/ionicons',
};

// A family is named by its file, as on a phone.
const FONT_FACES = Object.entries(FONT_FOLDERS)
  .map(
    ([name, folder]) =>
      `@font-face {font-family: ${name}; src: url(${folder}/${name}.ttf)}`,
  )
  .join('\n');

// A phone keeps a covered screen's size and does not paint it. In a browser the stack takes its size away, so that
// a list measures its rows as empty and draws them all, and the tabs beneath the open one go on being painted.
const COVERED_SCREENS = `
[aria-hidden=true][style*="display: none"], [style*="z-index: -1"] > [aria-hidden=true] {
  display: flex !important;
  content-visibility: hidden;
}`;

// On a phone the app joins each Japanese phrase. Chromium finds them itself, which leaves the page's text searchable.
const JAPANESE_WRAPPING = `
body {-webkit-locale: "ja"; word-break: auto-phrase; line-break: strict; text-wrap-style: pretty}`;

const page = (title: string, body: string) => `<!doctype html>
<html lang="en" class="h-full">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<link rel="icon" href="/assets/app/src/assets/logo.png">
<link rel="stylesheet" href="/bundles/styles.css">
<style>
${FONT_FACES}
${COVERED_SCREENS}
${JAPANESE_WRAPPING}
.dark {color-scheme: dark}
</style>
<body class="h-full overflow-hidden bg-page">
<div id="root" class="flex h-full"></div>
${body}`;

export const pages: FastifyPluginAsync<{appScripts: string}> = async (
  server,
  {appScripts},
) => {
  const routes = {
    '/': page(
      'Tsumoreshi preview',
      '<script type="module" src="/bundles/panel.js"></script>',
    ),
    '/app': page('Tsumoreshi', appScripts),
    '/signed-in': '<!doctype html><html lang="en"><title>Signed in</title>',
  };
  for (const [route, html] of Object.entries(routes)) {
    server.get(route, (_request, reply) => reply.type('text/html').send(html));
  }
};
