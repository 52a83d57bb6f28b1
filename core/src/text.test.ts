import {clipText, foldText} from './text';

it('folds width, case, kana and spacing to one spelling', () => {
  expect(
    ['ヨーグルト LG', 'ﾖｰｸﾞﾙﾄlg', 'よーぐると　ＬＧ'].map(foldText),
  ).toEqual(Array(3).fill('ヨーグルトlg'));
});

it('clips between characters', () => {
  expect(clipText('𠮷野家', 1)).toBe('𠮷');
});
