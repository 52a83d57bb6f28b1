import {ERROR_STATUS} from '@tsumoreshi/core/api/errors';
import {v4 as uuid} from 'uuid';
import {openBareSession} from '../../memory-device/bare-session';
import {pictureFile} from '../../memory-device/memory-files';
import {newTestCard} from '../../partners/test-cards';
import {receipt} from './samples';

export const expectRefusal = (call, code) =>
  expect(call).rejects.toMatchObject({
    status: ERROR_STATUS[code],
    body: {code, reason: expect.stringMatching(/./)},
  });

export async function bookHelpers(api) {
  const categories = await api.listCategories();
  const starter = key =>
    categories.find(({starterKey}) => starterKey === key).id;

  /** A receipt whose photo has been uploaded. */
  async function newReceipt(rest = {}, photoMark = uuid()) {
    const {key, imageHash} = await api.uploadPhoto(pictureFile(photoMark));
    return {id: uuid(), receiptImageKey: key, imageHash, ...receipt(rest)};
  }

  const register = async (...args) => api.addEntry(await newReceipt(...args));
  return {categories, starter, newReceipt, register};
}

export async function newMember(server, {card = true} = {}) {
  const {api, apiOf, profile} = await openBareSession(
    server.backend,
    await server.authorise(),
  );
  if (card) {
    await api.linkCard(newTestCard(), 'en');
  }
  return {api, apiOf, profile, ...(await bookHelpers(api))};
}
