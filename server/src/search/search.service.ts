import {Injectable} from '@nestjs/common';
import type {
  PriceQuery,
  Purchase,
  SearchPage,
  SearchQuery,
} from '@tsumoreshi/core/api/search';
import {matchEntry, searchWords} from '@tsumoreshi/core/search/search-entries';
import {foldText} from '@tsumoreshi/core/text';
import {DataSource, In} from 'typeorm';
import {readCursor} from '../book/pages';
import {entryKeySchema, pageOfEntries} from '../entries/entry-pages';
import {OccurrencesService} from '../recurring/occurrences.service';
import {FIND_PURCHASES, findMatches} from './search.sql';

const MATCHES_PER_PAGE = 50;

type Found = Pick<SearchPage, 'count' | 'expenseYen' | 'incomeYen'> & {
  ids: string[];
};

@Injectable()
export class SearchService {
  constructor(
    private readonly database: DataSource,
    private readonly occurrences: OccurrencesService,
  ) {}

  async search(
    memberId: string,
    {q, cursor}: SearchQuery,
  ): Promise<SearchPage> {
    await this.occurrences.catchUp(memberId);
    const words = searchWords(q);
    const [{ids, ...totals}] = await this.database.query<[Found]>(
      findMatches(words.length),
      [
        memberId,

        MATCHES_PER_PAGE + 1,
        ...(cursor ? readCursor(cursor, entryKeySchema) : [null, null, null]),
        ...words,
      ],
    );
    const {entries, nextCursor} = await pageOfEntries(
      this.database,
      {id: In(ids)},
      MATCHES_PER_PAGE,
    );
    return {
      matches: entries.flatMap(entry => matchEntry(entry, words) ?? []),
      ...totals,
      nextCursor,
    };
  }

  listPurchases(
    memberId: string,
    {name, barcode}: PriceQuery,
  ): Promise<Purchase[]> {
    return this.database.query(FIND_PURCHASES, [
      memberId,
      foldText(name),

      barcode ?? null,
    ]);
  }
}
