import {register} from '@swc-node/register/register';
import {fromRoot} from '@tsumoreshi/dev/src/preview/paths';

// Otherwise SWC takes over stack traces, and failures point at the wrong lines of a spec.
process.env.SWC_NODE_SOURCE_MAP_MODE = 'inline';

// Nest needs decorator metadata, which Playwright's own compiler does not emit.
register({}, {matcher: file => file.startsWith(fromRoot('server/src'))});
