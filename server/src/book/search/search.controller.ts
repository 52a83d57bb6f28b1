import {Controller, Get, Query} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {
  priceQuerySchema,
  purchaseSchema,
  searchPageSchema,
  searchQuerySchema,
  type Purchase,
  type SearchPage,
} from '@tsumoreshi/core/api/search';
import {createZodDto} from 'nestjs-zod';
import {RequestedBook, type BookAccess} from '../book-access';
import {SearchService} from './search.service';

class SearchQueryDto extends createZodDto(searchQuerySchema) {}
class SearchPageDto extends createZodDto(searchPageSchema) {}
class PriceQueryDto extends createZodDto(priceQuerySchema) {}
class PurchaseDto extends createZodDto(purchaseSchema) {}

@Controller('search')
export class SearchController {
  constructor(private readonly searches: SearchService) {}

  @Get()
  @ApiOkResponse({type: SearchPageDto})
  search(
    @RequestedBook() access: BookAccess,
    @Query() query: SearchQueryDto,
  ): Promise<SearchPage> {
    return this.searches.search(access, query);
  }

  @Get('prices')
  @ApiOkResponse({type: [PurchaseDto]})
  listPurchases(
    @RequestedBook() access: BookAccess,
    @Query() query: PriceQueryDto,
  ): Promise<Purchase[]> {
    return this.searches.listPurchases(access, query);
  }
}
