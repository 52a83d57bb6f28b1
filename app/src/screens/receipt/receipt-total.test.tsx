import {screen} from '@testing-library/react-native';
import {fillIn, press, sees} from '../../test/render-app';
import {
  openReview,
  phoneWithDraft,
  printed,
  register,
  resumeDraft,
} from './test/scanning';

const MISMATCH = 'The lines are ¥300 more than the printed total.';
const shows = icon => screen.UNSAFE_queryAllByProps({name: icon}).length > 0;

describe('lines of ¥1,916 on a receipt that prints ¥1,616', () => {
  let book;
  beforeEach(async () => {
    ({book} = await openReview(printed({soap: '¥916'})));
    await screen.findByText(MISMATCH);
  });

  test('register at the printed total after one question', async () => {
    await register('Register ¥1,616');
    expect(await book()).toMatchObject([{totalYen: 1616}]);
  });

  test('can register as they are', async () => {
    await register('Register ¥1,916');
    expect(await book()).toMatchObject([{totalYen: 1916, lines: [{}, {}]}]);
  });

  test('register with no question once adjusted', async () => {
    await press('Adjust');
    expect(screen.queryByText(MISMATCH)).toBeNull();
    await register();
    expect(await book()).toMatchObject([
      {
        totalYen: 1616,
        lines: [{}, {}, {role: 'adjustment', unitPriceYen: -300}],
      },
    ]);
  });

  test('need no warning once the printed total is corrected', async () => {
    await press(/Printed ¥1,616/);
    await fillIn('Amount', '1,916');
    await press('Done');
    await screen.findByText('Printed ¥1,916');
    expect(screen.queryByText(MISMATCH)).toBeNull();
  });
});

test('a difference of ¥1 gets no tick and no warning, and can be adjusted', async () => {
  await resumeDraft(await phoneWithDraft(() => ({printedTotalYen: 1617})));
  expect([shows('checkmark-circle'), shows('warning')]).toEqual([false, false]);
  await press('Adjust');
  expect(screen.getByTestId('lines-total')).toHaveTextContent('¥1,617');
  expect(shows('checkmark-circle')).toBe(true);
});

describe('a total that may be ¥1,616 or ¥41,616', () => {
  const doubted = ({lines: [milk, soap]}) => ({
    totalDoubted: true,
    otherTotal: {
      printedTotalYen: 41_616,
      lines: [{...milk, unitPriceYen: 41_000}, soap],
      insteadOf: [milk, soap],
    },
  });

  test('is settled by one tap', async () => {
    const {book} = await resumeDraft(await phoneWithDraft(doubted));
    await sees('Which total does the receipt show?');
    await press('¥41,616');
    await register();
    expect(await book()).toMatchObject([{totalYen: 41_616, lines: [{}, {}]}]);
  });

  test('is not registered unasked', async () => {
    const {book} = await resumeDraft(await phoneWithDraft(doubted));
    await register('Register ¥41,616');
    expect(await book()).toMatchObject([{totalYen: 41_616, lines: [{}, {}]}]);
  });
});
