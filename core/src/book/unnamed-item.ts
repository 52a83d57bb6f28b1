/** Stands in for an item's name that could not be read. */
export const UNNAMED_ITEM = '商品';

// A bundle keeps its count in its name.
const UNNAMED = new RegExp(`^${UNNAMED_ITEM}( ×\\d+)?$`);

export const isUnnamedItem = (name: string): boolean => UNNAMED.test(name);
