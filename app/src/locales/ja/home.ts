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
  },
  unlinked: '連携するとポイントが貯まります。',
  watch: '使いすぎに注意',
  recent: '最近の記録',
  seeAll: 'すべて見る',
  failed_other: '送信できなかった変更が{{count}}件あります。',
  seeWhy: '理由を見る',
};
