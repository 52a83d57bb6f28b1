import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {generateReceipt} from '../receipts/generate-receipt';

const folder = mkdtempSync(join(tmpdir(), 'read-receipt-'));

afterAll(() => rmSync(folder, {recursive: true}));

test('prints a line for each readable file, and says why the others are not', () => {
  const {sale, lines} = generateReceipt(1, {geometry: 'corners'});
  const [missing, wrong, good] = ['missing', 'wrong', 'good'].map(name =>
    join(folder, name),
  );
  writeFileSync(wrong, '{"lines": [7]}');
  writeFileSync(good, JSON.stringify({lines}));

  const {status, stdout, stderr} = spawnSync(
    'npm',
    ['run', '-s', 'read-receipt', '--', missing, wrong, good],
    {
      cwd: join(__dirname, '../../..'),
      encoding: 'utf8',
    },
  );

  expect(JSON.parse(stdout)).toMatchObject({
    file: good,
    store: sale.store,
    date: sale.date,
    totalYen: sale.totalYen,
    totalDoubted: false,
    refund: false,
    payment: expect.any(String),
    discountYen: sale.discountYen,
    addedTaxYen: sale.addedTaxYen,
    items: sale.items.map(({name, quantity, amountYen}) => ({
      name,
      quantity,
      amountYen,
      category: expect.any(String),
    })),
  });
  expect(stderr).toContain(`Cannot read ${missing}: ENOENT`);
  expect(stderr).toContain(
    `Cannot read ${wrong}: it does not hold recognised text lines`,
  );
  expect(status).toBe(1);
});
