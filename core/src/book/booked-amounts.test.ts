import {bookedAmounts} from './booked-amounts';
import {line} from './test/lines';

it('spreads ¥100 off three ¥500 lines as 466, 467 and 467', () => {
  const lines = [
    line(500),
    line(500),
    line(500),
    line(-100, {role: 'discount'}),
  ];
  expect(bookedAmounts(lines)).toEqual([466, 467, 467, 0]);
});

it("keeps an item's discount with its item", () => {
  const pork = line(580);
  const lines = [
    line(198),
    pork,
    line(-116, {role: 'discount', parentLineId: pork.id}),
  ];
  expect(bookedAmounts(lines)).toEqual([198, 464, 0]);
});

it('adds each rate of tax to the items that bear it', () => {
  const lines = [
    line(1_000, {taxRate: 8}),
    line(300),
    line(80, {role: 'tax', taxRate: 8}),
    line(30, {role: 'tax', taxRate: 10}),
  ];
  expect(bookedAmounts(lines)).toEqual([1_080, 330, 0, 0]);
});

it('weighs tax by the price after discounts', () => {
  const free = line(100);
  const lines = [
    free,
    line(100),
    line(10, {role: 'tax'}),
    line(-100, {role: 'discount', parentLineId: free.id}),
  ];
  expect(bookedAmounts(lines)).toEqual([0, 110, 0, 0]);
});

it('leaves lines as they are when there is no item to bear them', () => {
  expect(bookedAmounts([line(700, {role: 'adjustment'})])).toEqual([700]);
});
