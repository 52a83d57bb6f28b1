import {randomUUID} from 'node:crypto';

export const line = (unitPriceYen, rest = {}) => ({
  id: randomUUID(),
  role: 'item',
  name: '品物',
  barcode: null,
  quantity: 1,
  unitPriceYen,
  categoryId: randomUUID(),
  taxRate: null,
  parentLineId: null,
  ocrConfidence: null,
  nameSource: 'manual',
  ...rest,
});
