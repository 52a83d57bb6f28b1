import type {
  Partners,
  Session,
  SignIn,
  Tokens,
} from '@tsumoreshi/core/api/auth';
import type {Book, BookChange} from '@tsumoreshi/core/api/books';
import type {
  Budget,
  BudgetChange,
  BudgetClearing,
} from '@tsumoreshi/core/api/budgets';
import type {
  Category,
  CategoryChange,
  CategoryOrder,
  NewCategory,
} from '@tsumoreshi/core/api/categories';
import type {Changes, RecordKind} from '@tsumoreshi/core/api/changes';
import type {Corrections} from '@tsumoreshi/core/api/corrections';
import type {
  Entry,
  EntryChange,
  EntryPage,
  EntryQuery,
  NewEntry,
  Registration,
} from '@tsumoreshi/core/api/entries';
import type {FaqItem} from '@tsumoreshi/core/api/faq';
import type {Repeatable} from '@tsumoreshi/core/api/fields';
import type {
  EntryMove,
  Household,
  Invitation,
  InvitationPreview,
  IssuedInvitation,
  Joining,
  NewHousehold,
} from '@tsumoreshi/core/api/households';
import type {
  BookedPurchase,
  Import,
  ImportedEntry,
  ImportProgress,
  KnownRows,
  NewImport,
  TwinPair,
  TwinQuery,
} from '@tsumoreshi/core/api/imports';
import type {Upload} from '@tsumoreshi/core/api/media';
import type {AwardPage, PointSummary} from '@tsumoreshi/core/api/points';
import type {Product} from '@tsumoreshi/core/api/products';
import type {Profile, ProfileChange} from '@tsumoreshi/core/api/profile';
import type {Recurring, RecurringChange} from '@tsumoreshi/core/api/recurring';
import type {
  PriceQuery,
  Purchase,
  SearchPage,
  SearchQuery,
} from '@tsumoreshi/core/api/search';
import type {Language} from '@tsumoreshi/core/book/starter-categories';
import type {MonthKey} from '@tsumoreshi/core/dates';
import type {TokenSource} from '../middleware/bearer.middleware';
import type {FilePart} from './device/files';

/** What can be made out of a record that this app cannot read, as when a newer one wrote it. */
export interface UnreadableRecord {
  kind: RecordKind;
  id?: string;
  date?: string;
}

/** A reply without the records that could not be read, which are listed instead. */
type Readable<Reply> = Reply & {unreadable: UnreadableRecord[]};

/** The calls that need a signed-in member. Those about a book all go to the same one. */
export interface MemberApi {
  /** GET /profile */
  readProfile(): Promise<Profile>;
  /** PUT /profile */
  changeProfile(change: Repeatable<ProfileChange>): Promise<Profile>;
  /** DELETE /account */
  deleteAccount(): Promise<void>;
  /** POST /card/link. Replaces a card that is already linked. A rejection's reason comes in that language. */
  linkCard(cardNumber: string, language: Language): Promise<Profile>;
  /** DELETE /card/link */
  unlinkCard(): Promise<Profile>;

  /** GET /changes */
  readChanges(since?: string): Promise<Readable<Changes>>;
  /** PUT /book */
  changeBook(change: Repeatable<BookChange>): Promise<Book>;

  /** POST /households */
  startHousehold(start: NewHousehold): Promise<Household>;
  /** POST /households/preview. It does not use the code up. */
  previewInvitation(code: string): Promise<InvitationPreview>;
  /** POST /households/join */
  joinHousehold(joining: Joining): Promise<Household>;

  /** POST /household/invitations. Like every call under /household, it must go to the household's book. */
  createInvitation(): Promise<IssuedInvitation>;
  /** GET /household/invitations. Those that can still be used, oldest first. */
  listInvitations(): Promise<Invitation[]>;
  /** DELETE /household/invitations/:id. Succeeds also when there is no such invitation. */
  revokeInvitation(id: string): Promise<void>;
  /** PUT /household/me */
  changeDisplayName(name: string): Promise<Household>;
  /** POST /household/people/:id/remove. It also revokes every open invitation. */
  removePerson(id: string, operationId?: string): Promise<Household>;
  /** POST /household/leave */
  leaveHousehold(operationId?: string): Promise<void>;
  /** DELETE /household */
  deleteHousehold(): Promise<void>;

  /** GET /categories, by kind and then in the member's order. */
  listCategories(): Promise<Category[]>;
  /** POST /categories */
  addCategory(category: NewCategory): Promise<Category>;
  /** PUT /categories/:id */
  changeCategory(
    id: string,
    change: Repeatable<CategoryChange>,
  ): Promise<Category>;
  /** PUT /categories/order. Answers with every category. */
  orderCategories(order: Repeatable<CategoryOrder>): Promise<Category[]>;
  /** DELETE /categories/:id */
  deleteCategory(id: string): Promise<void>;

  /** GET /budgets: those that hold in the period named for `month`, or else in the present one. */
  listBudgets(month?: MonthKey): Promise<Budget[]>;
  /** PUT /budgets */
  setBudget(change: Repeatable<BudgetChange>): Promise<Budget>;
  /** POST /budgets/clear. Succeeds also when there is no such budget. */
  clearBudget(key: Repeatable<BudgetClearing>): Promise<void>;
  /** DELETE /budgets/:id. Removes that category's budget from every period. */
  deleteBudget(id: string): Promise<void>;

  /** GET /entries */
  listEntries(query: EntryQuery): Promise<Readable<EntryPage>>;
  /** GET /entries/:id */
  readEntry(id: string): Promise<Entry>;
  /** POST /entries */
  addEntry(entry: NewEntry): Promise<Registration>;
  /** PUT /entries/:id */
  changeEntry(id: string, change: EntryChange): Promise<Entry>;
  /** DELETE /entries/:id. Succeeds again for an entry that is already deleted. */
  deleteEntry(id: string, baseVersion?: number): Promise<void>;
  /** POST /entries/:id/move. Answers with the entry as it is in the other book. */
  moveEntry(id: string, move: EntryMove): Promise<Entry>;

  /** POST /media, as the multipart field `file`. */
  uploadPhoto(photo: FilePart, uploadId?: string): Promise<Upload>;
  /** GET /media/uploads/:id. Null unless the server has the photo that was sent under that id. */
  findUpload(uploadId: string): Promise<Upload | null>;
  /** GET /media/:key */
  downloadPhoto(key: string): Promise<Blob>;
  /** DELETE /media/:key */
  deletePhoto(key: string): Promise<void>;

  /** GET /points/summary */
  readPointSummary(): Promise<PointSummary>;
  /** GET /points/awards */
  listAwards(cursor?: string): Promise<AwardPage>;
  /** GET /faq */
  listFaq(language: Language): Promise<FaqItem[]>;
  /** GET /products/barcode/:code. Null when it can't be looked up. */
  lookUpProduct(barcode: string): Promise<Product | null>;
  /** GET /corrections */
  listCorrections(): Promise<Corrections>;

  /** GET /search */
  search(query: SearchQuery): Promise<SearchPage>;
  /** GET /search/prices, newest first. */
  listPurchases(query: PriceQuery): Promise<Purchase[]>;

  /** GET /imports, newest first. */
  listImports(): Promise<Import[]>;
  /** POST /imports/known-rows. Answers with those that the book has seen, and what became of them. */
  findKnownRows(rowKeys: string[]): Promise<KnownRows>;
  /** POST /imports/booked-purchases. The entries among which a file's rows may have twins. */
  findBookedPurchases(query: TwinQuery): Promise<BookedPurchase[]>;
  /** POST /imports */
  startImport(start: NewImport): Promise<Import>;
  /** POST /imports/:id/entries */
  addImportedEntries(
    id: string,
    entries: ImportedEntry[],
    pairs?: TwinPair[],
  ): Promise<ImportProgress>;
  /** DELETE /imports/:id. Removes its entries, and the categories it made unless they are now in use. */
  undoImport(id: string): Promise<void>;

  /** GET /recurring */
  listRecurring(): Promise<Recurring[]>;
  /** PUT /recurring/:id. Adds one, given every field, or changes the fields given. */
  saveRecurring(
    id: string,
    change: Repeatable<Partial<RecurringChange>>,
  ): Promise<Recurring>;
  /** DELETE /recurring/:id. Entries it has made stay. */
  deleteRecurring(id: string): Promise<void>;
}

/** The server as the app sees it. A call rejects with a `Refusal` or an `Unreachable`. */
export interface Backend {
  /** Also that of its web pages, such as /privacy. It has no slash at the end. */
  address: string;
  /** GET /partners */
  readPartners(): Promise<Partners>;
  /** POST /auth/session */
  openSession(signIn: SignIn): Promise<Session>;
  /** POST /auth/refresh */
  refreshSession(refreshToken: string): Promise<Tokens>;
  /** POST /auth/sign-out */
  closeSession(refreshToken: string): Promise<void>;
  /** POST /auth/deleted-accounts. Those of the members whose accounts have been deleted. */
  findDeletedAccounts(memberIds: string[]): Promise<string[]>;
  /** Without `bookId`, the calls go to the member's own book. */
  forMember: (tokens: TokenSource, bookId?: string) => MemberApi;
}
