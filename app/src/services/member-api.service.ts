import {bookSchema} from '@tsumoreshi/core/api/books';
import {budgetSchema} from '@tsumoreshi/core/api/budgets';
import {categorySchema} from '@tsumoreshi/core/api/categories';
import {correctionsSchema} from '@tsumoreshi/core/api/corrections';
import {entrySchema, registrationSchema} from '@tsumoreshi/core/api/entries';
import type {ErrorCode} from '@tsumoreshi/core/api/errors';
import {faqItemSchema} from '@tsumoreshi/core/api/faq';
import {
  householdSchema,
  invitationPreviewSchema,
  invitationSchema,
  issuedInvitationSchema,
} from '@tsumoreshi/core/api/households';
import {
  bookedPurchaseSchema,
  importProgressSchema,
  importSchema,
  knownRowsSchema,
} from '@tsumoreshi/core/api/imports';
import {uploadSchema} from '@tsumoreshi/core/api/media';
import {awardPageSchema, pointSummarySchema} from '@tsumoreshi/core/api/points';
import {productSchema} from '@tsumoreshi/core/api/products';
import {profileSchema} from '@tsumoreshi/core/api/profile';
import {recurringSchema} from '@tsumoreshi/core/api/recurring';
import {purchaseSchema, searchPageSchema} from '@tsumoreshi/core/api/search';
import type {z} from 'zod';
import {isRefusal} from '../middleware/backend-errors';
import {
  asImage,
  asJson,
  asNothing,
  type RequestOptions,
  type Send,
} from '../middleware/request.middleware';
import type {MemberApi} from './backend';
import {readableChanges, readableEntryPage} from './readable-replies';

/** For calls that carry a photo or touch the whole book. */
const SLOW = {timeoutMs: 90_000};

const nullIf = (code: ErrorCode) => (error: unknown) =>
  isRefusal(error, code) ? null : Promise.reject(error);

export function createMemberApi(send: Send): MemberApi {
  const get = <Reply>(
    path: string,
    reply: z.ZodType<Reply>,
    query?: RequestOptions['query'],
  ) => send('GET', path, asJson(reply), {query});
  const post = <Reply>(
    path: string,
    reply: z.ZodType<Reply>,
    options: RequestOptions,
  ) => send('POST', path, asJson(reply), options);
  const put = <Reply>(path: string, reply: z.ZodType<Reply>, json: unknown) =>
    send('PUT', path, asJson(reply), {json});
  const remove = (path: string, options?: RequestOptions) =>
    send('DELETE', path, asNothing, options);

  return {
    readProfile: () => get('/profile', profileSchema),
    changeProfile: change => put('/profile', profileSchema, change),
    deleteAccount: () => remove('/account', SLOW),
    linkCard: (cardNumber, language) =>
      post('/card/link', profileSchema, {
        json: {cardNumber},
        headers: {'Accept-Language': language},
      }),
    unlinkCard: () => send('DELETE', '/card/link', asJson(profileSchema)),

    readChanges: since => get('/changes', readableChanges, {since}),
    changeBook: change => put('/book', bookSchema, change),

    startHousehold: json =>
      post('/households', householdSchema, {json, ...SLOW}),
    previewInvitation: code =>
      post('/households/preview', invitationPreviewSchema, {json: {code}}),
    joinHousehold: json => post('/households/join', householdSchema, {json}),

    createInvitation: () =>
      post('/household/invitations', issuedInvitationSchema, {json: {}}),
    listInvitations: () =>
      get('/household/invitations', invitationSchema.array()),
    revokeInvitation: id => remove(`/household/invitations/${id}`),
    changeDisplayName: name => put('/household/me', householdSchema, {name}),
    removePerson: (id, operationId) =>
      post(`/household/people/${id}/remove`, householdSchema, {
        json: {operationId},
      }),
    leaveHousehold: operationId =>
      send('POST', '/household/leave', asNothing, {json: {operationId}}),
    deleteHousehold: () => remove('/household', SLOW),

    listCategories: () => get('/categories', categorySchema.array()),
    addCategory: json => post('/categories', categorySchema, {json}),
    changeCategory: (id, change) =>
      put(`/categories/${id}`, categorySchema, change),
    orderCategories: order =>
      put('/categories/order', categorySchema.array(), order),
    deleteCategory: id => remove(`/categories/${id}`, SLOW),

    listBudgets: month => get('/budgets', budgetSchema.array(), {month}),
    setBudget: change => put('/budgets', budgetSchema, change),
    clearBudget: json => send('POST', '/budgets/clear', asNothing, {json}),
    deleteBudget: id => remove(`/budgets/${id}`),

    listEntries: query => get('/entries', readableEntryPage, query),
    readEntry: id => get(`/entries/${id}`, entrySchema),
    addEntry: json => post('/entries', registrationSchema, {json}),
    changeEntry: (id, change) => put(`/entries/${id}`, entrySchema, change),
    deleteEntry: (id, baseVersion) =>
      remove(`/entries/${id}`, {query: {baseVersion: baseVersion?.toString()}}),
    moveEntry: (id, json) => post(`/entries/${id}/move`, entrySchema, {json}),

    uploadPhoto(photo, uploadId) {
      const form = new FormData();
      form.append('file', photo as Blob);
      return post('/media', uploadSchema, {form, query: {uploadId}, ...SLOW});
    },
    findUpload: uploadId =>
      get(`/media/uploads/${uploadId}`, uploadSchema).catch(
        nullIf('not_found'),
      ),
    downloadPhoto: key => send('GET', `/media/${key}`, asImage, SLOW),
    deletePhoto: key => remove(`/media/${key}`),

    readPointSummary: () => get('/points/summary', pointSummarySchema),
    listAwards: cursor => get('/points/awards', awardPageSchema, {cursor}),
    listFaq: language => get('/faq', faqItemSchema.array(), {language}),
    lookUpProduct: barcode =>
      get(
        `/products/barcode/${encodeURIComponent(barcode)}`,
        productSchema,
      ).catch(nullIf('product_unknown')),
    listCorrections: () => get('/corrections', correctionsSchema),

    search: ({exclude, ...query}) =>
      get('/search', searchPageSchema, {
        ...query,
        exclude: exclude?.join() || undefined,
      }),
    listPurchases: query =>
      get('/search/prices', purchaseSchema.array(), query),

    listImports: () => get('/imports', importSchema.array()),
    findKnownRows: rowKeys =>
      post('/imports/known-rows', knownRowsSchema, {json: {rowKeys}, ...SLOW}),
    findBookedPurchases: json =>
      post('/imports/booked-purchases', bookedPurchaseSchema.array(), {
        json,
        ...SLOW,
      }),
    startImport: json => post('/imports', importSchema, {json}),
    addImportedEntries: (id, entries, pairs) =>
      post(`/imports/${id}/entries`, importProgressSchema, {
        json: {entries, pairs},
        ...SLOW,
      }),
    undoImport: id => remove(`/imports/${id}`, SLOW),

    listRecurring: () => get('/recurring', recurringSchema.array()),
    saveRecurring: (id, change) =>
      put(`/recurring/${id}`, recurringSchema, change),
    deleteRecurring: id => remove(`/recurring/${id}`),
  };
}
