import type {unsent as english} from '../en/unsent';
import type {Japanese} from '../japanese';

export const unsent: Japanese<typeof english> = {
  title: '未送信の変更',
  failed: '確認が必要',
  queued: '送信待ち',
  queuedNote:
    '端末に保存済みです。つながり次第、自動で送信します。レシートはサーバーに届いた日のポイント対象になります。',
  sendNow: '今すぐ送信',
  none: 'すべて送信済みです。',
  more: 'ほか{{count}}件',
  deleting: '削除します',
  on: 'オン',
  off: 'オフ',
  behind: '未同期',
  order: 'カテゴリの並び順',
  updateNeeded:
    'アプリを更新してください。表示や集計に含められない記録があります。',
  conflict: {
    changed: '別の端末でも変更されています。どちらを残しますか？',
    changedBeforeDelete:
      'この端末で削除しましたが、別の端末で変更されています。削除しますか？',
    deleted:
      'この端末で変更しましたが、別の端末で削除されています。残しますか？',
    mine: 'この端末',
    theirs: '別の端末',
    keepMine: 'この端末の内容を残す',
    keepTheirs: '別の端末の内容を残す',
    keep: '残す',
    remove: '削除する',
    gone: '削除済み',
  },
  fields: {
    empty: 'なし',
    yes: 'はい',
    no: 'いいえ',
    icon: 'アイコン',
  },
  restore: {
    notice_other:
      'サーバーがバックアップから復元されました。この端末にだけ残っている変更が{{count}}件あります。',
    review: '確認する',
    title: 'この端末にだけある変更',
    note: '送り直した記録にポイントは付きません。写真は戻らないことがあります。',
    send: '送り直す',
    discard: 'すべて破棄',
    discardTitle: 'これらの変更を破棄しますか？',
    discardNote:
      'この端末にしか残っていない可能性があります。家計簿はサーバーに保存されている状態になります。',
  },
};
