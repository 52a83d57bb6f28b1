import {wrap, type Remote} from 'comlink';
import type {Vision} from './worker';

let remote: Remote<Vision> | undefined;

/** The worker that reads pictures, started on first use. */
export const vision = () =>
  (remote ??= wrap<Vision>(new Worker('/bundles/vision.js', {type: 'module'})));
