import type {forms as english} from '../en/forms';
import type {Japanese} from '../japanese';

export const forms: Japanese<typeof english> = {
  paper: {
    crop: 'レシートの該当部分',
    next: '次へ',
    left: '要確認 あと{{count}}件',
    checkName: '商品名を確認',
    removeLine: 'この明細を削除',
  },
  totalOnly: {
    title: '合計だけ記録',
    note: '明細を合計金額の1行にまとめます。写真は残り、ポイントも変わりません。',
    confirm: 'この合計にする',
    undo: '明細を元に戻す',
  },
  twin: {
    warning: 'すでに記録済みかもしれません。',
    replace: 'このレシートで置き換える',
    replacing: '登録すると、この記録を置き換えます。',
    carried: 'メモ・カテゴリ・集計の設定は引き継ぎます。',
    keepBoth: '両方残す',
  },
  receivedBy: '受け取り方法',
  countingNotes: {
    ordinary: '月の集計と予算に含めます',
    special: '旅行や家電など。月の予算とは別に集計します',
    excluded: '立て替えなど。どの集計にも含めません',
  },
  manual: {
    usual: 'いつものお買い物',
    suggested: 'これまでの記録から',
    plus: '足す',
    minus: '引く',
    saveAndAdd: '保存して続ける',
    savedYen: '{{yen}}を保存しました',
    copy: 'コピーして入力',
    copyNote: '同じ内容で、今日の記録を作ります。',
  },
};
