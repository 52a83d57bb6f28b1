import {readFile, stat} from 'node:fs/promises';
import {resolve} from 'node:path';
import {FileFault} from '@tsumoreshi/core/csv/faults';
import {planImport} from '@tsumoreshi/core/csv/plan';
import {checkFileSize, readBookFile} from '@tsumoreshi/core/csv/read-file';
import {sumOf} from '@tsumoreshi/core/money';

const FAULTS_SHOWN = 20;

function fail(cause: string): void {
  console.error(cause);
  process.exitCode = 1;
}

async function main([name, ...others]: string[]): Promise<void> {
  if (!name || others.length > 0) {
    return fail('Usage: npm run -s read-csv -- FILE');
  }
  // npm runs scripts in the project's root, and keeps the caller's folder here.
  const path = resolve(process.env.INIT_CWD ?? '', name);
  checkFileSize((await stat(path)).size);
  const plan = await planImport(await readBookFile(await readFile(path)));

  for (const fault of plan.unreadable.slice(0, FAULTS_SHOWN)) {
    fail(fault.describe());
  }
  if (plan.unreadable.length > FAULTS_SHOWN) {
    fail(`${plan.unreadable.length} rows in all cannot be read`);
  }
  if (plan.unreadable.length === 0) {
    console.log(
      JSON.stringify({
        entries: plan.fileEntries.length,
        expenseYen: plan.expenseYen,
        incomeYen: plan.incomeYen,
        skippedRows: sumOf([...plan.skipped.values()], rows => rows),
      }),
    );
  }
}

main(process.argv.slice(2)).catch((error: Error) =>
  fail(error instanceof FileFault ? error.describe() : error.message),
);
