import {Injectable} from '@nestjs/common';
import type {
  PriceQuery,
  Purchase,
  SearchPage,
  SearchQuery,
} from '@tsumoreshi/core/api/search';
import {itemKey} from '@tsumoreshi/core/search/purchases';
import {
  figuresOfGroups,
  type MatchGroup,
} from '@tsumoreshi/core/search/figures';
import {matchEntry} from '@tsumoreshi/core/search/search-entries';
import {searchRule} from '@tsumoreshi/core/search/search-rule';
import {Brackets, DataSource} from 'typeorm';
import type {BookAccess} from '../book-access';
import {readCategories} from '../categories/read-categories';
import {pageOfEntries} from '../entries/read-entries';
import {OccurrencesService} from '../recurring/occurrences.service';
import {FIND_PURCHASES, matchSql} from './search.sql';

const MATCHES_PER_PAGE = 50;

@Injectable()
export class SearchService {
  constructor(
    private readonly database: DataSource,
    private readonly occurrences: OccurrencesService,
  ) {}

  async search(
    {bookId}: BookAccess,
    {cursor, exclude = [], ...criteria}: SearchQuery,
  ): Promise<SearchPage> {
    const {manager} = this.database;
    const [categories] = await Promise.all([
      readCategories({manager, bookId}),
      this.occurrences.catchUp(bookId),
    ]);
    const rule = searchRule(criteria, categories);
    const {sums, isMatch, parameters} = matchSql(bookId, rule, exclude);
    // The page ends its scan early, and is read and matched while the sums go through the whole book.
    const [groups, page] = await Promise.all([
      manager
        .createQueryBuilder()
        .select('*')
        .from(sums, 'sums')
        .setParameters(parameters)
        .getRawMany<MatchGroup>(),
      pageOfEntries(
        manager,
        new Brackets(query => query.where(isMatch, parameters)),
        MATCHES_PER_PAGE,
        cursor,
      ).then(({entries, nextCursor}) => ({
        matches: entries.flatMap(entry => matchEntry(entry, rule) ?? []),
        nextCursor,
      })),
    ]);
    return {...page, ...figuresOfGroups(groups)};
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
