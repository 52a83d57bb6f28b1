import {readProductFile} from '@tsumoreshi/server/src/book/products/product-file';
import {ProductsService} from '@tsumoreshi/server/src/book/products/products.service';
import type {Stack} from '../stack/start-stack';
import {SAMPLE_PRODUCTS} from './sample-products';

/** As a CSV file, the way an operator's list comes in. */
export async function loadSampleProducts({server}: Stack): Promise<void> {
  const rows = Object.values(SAMPLE_PRODUCTS)
    .filter(({name}) => name)
    .map(({barcode, name}) => `${barcode},${name}`);
  const {products} = await readProductFile(
    Buffer.from(['barcode,name', ...rows].join('\n')),
  );
  await server.get(ProductsService).load(products);
}
