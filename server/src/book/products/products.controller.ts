import {Controller, Get, Param} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {barcode} from '@tsumoreshi/core/api/fields';
import {productSchema, type Product} from '@tsumoreshi/core/api/products';
import {createZodDto} from 'nestjs-zod';
import {z} from 'zod';
import {RateLimit} from '../../platform/rate-limits/rate-limit.decorator';
import {ProductsService} from './products.service';

class BarcodeParamsDto extends createZodDto(z.object({code: barcode})) {}
class ProductDto extends createZodDto(productSchema) {}

@Controller('products')
export class ProductsController {
  constructor(private readonly products: ProductsService) {}

  @Get('barcode/:code')
  @RateLimit('lookUp')
  @ApiOkResponse({type: ProductDto})
  lookUp(@Param() {code}: BarcodeParamsDto): Promise<Product> {
    return this.products.lookUp(code);
  }
}
