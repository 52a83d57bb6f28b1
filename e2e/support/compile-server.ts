import {register} from '@swc-node/register/register';
import {fromRoot} from '@tsumoreshi/dev/src/preview/paths';

// Nest needs decorator metadata, which Playwright's own compiler does not emit.
register({}, {matcher: file => file.startsWith(fromRoot('server/src'))});
