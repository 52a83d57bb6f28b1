import type {home as english} from '../en/home';
import type {Japanese} from '../japanese';

export const home: Japanese<typeof english> = {
  budget: {
    bar: '予算の使用状況',
    spent: '支出',
    spentIn: '{{period}}の支出',
    budget: '予算',
    left: '残り {{yen}}',
    over: '{{yen}} 超過',
    perDay_other: 'あと{{count}}日・1日あたり {{yen}}',
    daysLeft_other: 'あと{{count}}日',
    used: '{{percent}}% 使用',
    set: '予算を設定する',
    setAside: 'これからの支払い {{yen}} は、\n1日あたりの額から除いています',
    short: 'これからの支払い {{yen}} で、\n予算を {{short}} 超過します',
  },
  special: {expense: '特別費（別枠）', income: '特別な収入（別枠）'},
  firstSteps: {
    title: 'はじめの設定',
    dismiss: 'はじめの設定を閉じる',
    payday: {title: '給料日から月を始める', note: '給料日ごとに集計できます'},
    budget: {title: '1か月の予算を決める', note: '1日に使える額がわかります'},
    import: {
      title: 'これまでの記録を取り込む',
      note: 'ほかの家計簿・カード・PayPayから',
    },
  },
  unlinked: '連携するとポイントが貯まります。',
  watch: '使いすぎに注意',
  recent: '最近の記録',
  seeAll: 'すべて見る',
  failed_other: '送信できなかった変更が{{count}}件あります。',
  seeWhy: '理由を見る',
};
