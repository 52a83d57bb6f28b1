export type HistoryRoutes = {
  Search: undefined;
  PriceHistory: {name: string; barcode?: string};
};
