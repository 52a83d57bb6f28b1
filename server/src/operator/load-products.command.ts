import {readFile, stat} from 'node:fs/promises';
import {resolve} from 'node:path';
import {FileFault} from '@tsumoreshi/core/csv/faults';
import {LIMITS} from '@tsumoreshi/core/limits';
import {Command, CommandRunner} from 'nest-commander';
import {readProductFile} from '../book/products/product-file';
import {ProductsService} from '../book/products/products.service';

const ROWS_NAMED = 50;

@Command({
  name: 'load-products',
  arguments: '<files...>',
  description: 'Add or rename products, from CSV files of barcodes and names',
})
export class LoadProductsCommand extends CommandRunner {
  constructor(private readonly products: ProductsService) {
    super();
  }

  async run(files: string[]): Promise<void> {
    for (const file of files) {
      await this.load(file).catch((error: Error) => {
        console.error(
          `${file}: ${error instanceof FileFault ? error.describe() : error.message}`,
        );
        process.exitCode = 1;
      });
    }
  }

  private async load(file: string): Promise<void> {
    // npm runs scripts from the project's root, wherever the operator stands.
    const path = resolve(process.env.INIT_CWD ?? '', file);
    if ((await stat(path)).size > LIMITS.importBytes) {
      throw new FileFault('too_large');
    }
    const {products, skipped} = await readProductFile(await readFile(path));
    const changed = await this.products.load(products);
    for (const {row, reason} of skipped.slice(0, ROWS_NAMED)) {
      console.error(`${file}, row ${row}: ${reason}`);
      process.exitCode = 1;
    }
    console.log(
      `${file}: ${changed} added or renamed, ${products.length - changed} unchanged, ${skipped.length} skipped`,
    );
  }
}
