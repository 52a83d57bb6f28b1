import {startStack} from '@tsumoreshi/dev/src/stack/start-stack';
import {call} from '../../test/call';

let stack;
let lookUp;
beforeAll(async () => {
  stack = await startStack();
  const {accessToken: token} = await stack.signIn();
  lookUp = code => call(stack, `GET /products/barcode/${code}`, {token});
  await stack.loadProducts([
    {barcode: '4901234567894', name: '牛乳'},
    {barcode: '49123456', name: 'ガム'},
    {barcode: '0036000291452', name: `Tea'); {"a",NULL}\\`},
  ]);
});
afterAll(() => stack.stop());

test.each([
  ['4901234567894', '牛乳'],
  ['49123456', 'ガム'],
  ['036000291452', `Tea'); {"a",NULL}\\`],
])('%s is found', async (code, name) => {
  expect(await lookUp(code)).toMatchObject({status: 200, body: {name}});
});

test('an unknown code is a 404, and a misread one a 400', async () => {
  expect(await lookUp('4900000000009')).toMatchObject({
    status: 404,
    body: {code: 'product_unknown'},
  });
  expect(await lookUp('4901234567890')).toMatchObject({
    status: 400,
    body: {fields: [{path: 'code'}]},
  });
});
