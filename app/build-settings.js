// The one reader of the app's public settings: Metro, Gradle and Xcode all ask it.
const fs = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

const DEV_API_PORT = 4100;

/** The settings in `file`, with the environment laid over them. */
function readSettings(
  file = path.join(__dirname, '.env'),
  environment = process.env,
) {
  const written = fs.existsSync(file)
    ? parseEnv(fs.readFileSync(file, 'utf8'))
    : {};
  const setting = name => (environment[name] || written[name] || '').trim();

  const BUGSNAG_API_KEY = setting('BUGSNAG_API_KEY');
  if (!/^([\da-f]{32})?$/i.test(BUGSNAG_API_KEY)) {
    throw new Error(
      'BUGSNAG_API_KEY must be 32 hexadecimal digits, or empty for no crash reports.',
    );
  }
  const devServer = `http://${setting('DEV_HOST') || '127.0.0.1'}:${DEV_API_PORT}`;
  return {
    API_URL: setting('API_URL').replace(/\/+$/, '') || devServer,
    BUGSNAG_API_KEY,
  };
}

function checkForRelease({API_URL}) {
  if (!/^https:\/\//i.test(API_URL) || !URL.canParse(API_URL)) {
    throw new Error(
      `A release needs API_URL, the server's https:// address, in app/.env or the environment. This build would have called ${API_URL}.`,
    );
  }
}

module.exports = {readSettings, checkForRelease};
