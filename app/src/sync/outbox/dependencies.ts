import type {Operation, SettingOperation} from './operation';

/** Whether sharing has been turned on or off, and the server may not know. */
export const changesConsent = (operation: Operation): boolean =>
  operation.kind === 'profile' &&
  (operation.value.reviewSharing !== operation.base?.reviewSharing ||
    operation.earlier.some(fields => 'reviewSharing' in fields));

/** Whether the server must have that setting before it gets the operation. */
export function dependsOn(
  operation: Operation,
  setting: SettingOperation,
): boolean {
  if (setting.kind === 'profile') {
    // Even a withdrawal that was refused holds entries back, since the server shares what it registers.
    const matters = setting.state === 'queued' || !setting.value.reviewSharing;
    return operation.kind === 'entry' && changesConsent(setting) && matters;
  }
  if (setting.state === 'failed') {
    return false;
  }
  // A name is free only once the category that had it has given it up.
  if (setting.kind === 'category' && operation.kind === 'category') {
    return setting.state === 'queued' && setting.position < operation.position;
  }
  return (
    (setting.kind === 'category' || setting.kind === 'recurring') &&
    setting.base === null &&
    setting.kind !== operation.kind &&
    JSON.stringify(operation).includes(setting.id)
  );
}
