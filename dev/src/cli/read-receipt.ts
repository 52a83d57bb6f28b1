import {readFileSync} from 'node:fs';
import {summariseOcrFile} from '../receipts/ocr-file';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s read-receipt -- FILE…');
  process.exitCode = 1;
}
for (const file of files) {
  try {
    const summary = summariseOcrFile(readFileSync(file, 'utf8'));
    console.log(JSON.stringify({file, ...summary}));
  } catch (error) {
    console.error(`Cannot read ${file}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
