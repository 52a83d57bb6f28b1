import {isSignInCancel} from './sign-in-cancel';

test.each([
  'User cancelled flow',
  'Data intent is null',
  'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  '操作を完了できませんでした。（org.openid.appauth.generalエラー-3）',
])('takes "%s" for a closed browser', message => {
  expect(isSignInCancel(new Error(message))).toBe(true);
});

test.each([
  new Error('Network error'),
  new Error('This account is locked'),
  new Error(
    'The operation couldn’t be completed. (org.openid.appauth.general error -13.)',
  ),
  new Error(
    '操作を完了できませんでした。（org.openid.appauth.generalエラー-5）',
  ),
  new Error('(org.openid.appauth.oauth_authorization error -3.)'),
  undefined,
])('takes "%s" for a failure', error => {
  expect(isSignInCancel(error)).toBe(false);
});
