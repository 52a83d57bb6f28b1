/** Invented, with one of each kind of code. A product without a name can't be looked up. */
export const SAMPLE_PRODUCTS = {
  milk: {barcode: '4599999000017', name: 'ひだまり牧場 おいしい牛乳 1000ml'},
  sweets: {barcode: '45999017', name: 'こもれび はちみつのどあめ'},
  detergent: {barcode: '099999000030', name: 'そよかぜ 台所用洗剤 400ml'},
  unknown: {barcode: '4599999000994', name: null},
} as const;
