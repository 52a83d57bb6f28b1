import {Injectable} from '@nestjs/common';
import type {
  PriceQuery,
  Purchase,
  SearchPage,
  SearchQuery,
} from '@tsumoreshi/core/api/search';
import {itemKey} from '@tsumoreshi/core/search/purchases';
import {matchEntry, searchWords} from '@tsumoreshi/core/search/search-entries';
import {Brackets, DataSource} from 'typeorm';
import type {BookAccess} from '../book-access';
import {pageOfEntries} from '../entries/read-entries';
import {OccurrencesService} from '../recurring/occurrences.service';
import {FIND_PURCHASES, MATCH_TOTALS, matchRule} from './search.sql';

const MATCHES_PER_PAGE = 50;

type Totals = Pick<SearchPage, 'count' | 'expenseYen' | 'incomeYen'>;

@Injectable()
export class SearchService {
  constructor(
    private readonly database: DataSource,
    private readonly occurrences: OccurrencesService,
  ) {}

  async search(
    {bookId}: BookAccess,
    {q, cursor, exclude = []}: SearchQuery,
  ): Promise<SearchPage> {
    await this.occurrences.catchUp(bookId);
    const words = searchWords(q);
    const {amounts, isMatch, parameters} = matchRule(bookId, words, exclude);
    // The page ends its scan early, and is read while the totals go through the whole book.
    const [totals, {entries, nextCursor}] = await Promise.all([
      this.database
        .createQueryBuilder()
        .select(MATCH_TOTALS)
        .from(amounts, 'amounts')
        .setParameters(parameters)
        .getRawOne() as Promise<Totals>,
      pageOfEntries(
        this.database.manager,
        new Brackets(query => query.where(isMatch, parameters)),
        MATCHES_PER_PAGE,
        cursor,
      ),
    ]);
    return {
      matches: entries.flatMap(entry => matchEntry(entry, words) ?? []),
      ...totals,
      nextCursor,
    };
  }

  listPurchases(
    {bookId}: BookAccess,
    {name, barcode}: PriceQuery,
  ): Promise<Purchase[]> {
    return this.database.query(FIND_PURCHASES, [
      bookId,
      itemKey(name),
      barcode ?? null,
    ]);
  }
}
