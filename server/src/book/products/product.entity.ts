import type {Product} from '@tsumoreshi/core/api/products';
import {Column, Entity, PrimaryColumn} from 'typeorm';

@Entity('products')
export class ProductEntity implements Product {
  @PrimaryColumn('text')
  barcode!: string;

  @Column('text')
  name!: string;
}
