import {Injectable} from '@nestjs/common';
import {InjectRepository} from '@nestjs/typeorm';
import {ApiError} from '@tsumoreshi/core/api/api-error';
import type {Product} from '@tsumoreshi/core/api/products';
import {Repository} from 'typeorm';
import {bulkInsert} from '../../platform/database/insert-rows';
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
    const {raw: changed} = await bulkInsert(
      this.products.manager,
      ProductEntity,
      products,
    )
      .orUpdate(['name'], ['barcode'], {skipUpdateIfNoValuesChanged: true})
      .returning('barcode')
      .execute();
    return changed.length;
  }
}
