export const spent = (date, totalYen, more = {}) => ({
  kind: 'expense',
  date,
  totalYen,
  categoryId: 'food',
  storeName: null,
  refund: false,
  payment: null,
  counting: 'ordinary',
  lines: [],
  ...more,
});

const categories = ['food', 'rent', 'fun', 'health'].map(id => ({
  id,
  kind: 'expense',
}));

export const book = {
  categories,
  categoryOf: id => categories.find(category => category.id === id),
};

/** Three entries from the month's first day, which is enough to compare with. */
export const keptMonth = (month, eachYen = 100) =>
  ['01', '10', '20'].map(day => spent(`${month}-${day}`, eachYen));
