import {Injectable} from '@nestjs/common';
import {InjectRepository} from '@nestjs/typeorm';
import {ApiError} from '@tsumoreshi/core/api/api-error';
import type {Product} from '@tsumoreshi/core/api/products';
import {Repository} from 'typeorm';
import {ProductEntity} from './product.entity';

@Injectable()
export class ProductsService {
  constructor(
    @InjectRepository(ProductEntity)
    private readonly products: Repository<ProductEntity>,
  ) {}

  async lookUp(barcode: string): Promise<Product> {
    const product = await this.products.findOneBy({barcode});
    if (!product) {
      throw new ApiError('product_unknown', "This product can't be looked up");
    }
    return product;
  }

  /** Adds or renames them in one statement, and says how many that changed. Other products stay. */
  async load(products: readonly Product[]): Promise<number> {
    const changed = await this.products.query<unknown[]>(
      `insert into products (barcode, name) select * from unnest($1::text[], $2::text[])
       on conflict (barcode) do update set name = excluded.name where products.name <> excluded.name
       returning barcode`,
      [products.map(({barcode}) => barcode), products.map(({name}) => name)],
    );
    return changed.length;
  }
}
