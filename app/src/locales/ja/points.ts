import type {points as english} from '../en/points';
import type {Japanese} from '../japanese';

export const points: Japanese<typeof english> = {
  balance: 'つもレシで貯めたポイント',
  registrationThisMonth: '今月の登録分',
  bonusThisMonth: '今月のボーナス',
  daysThisMonth: '今月の登録',
  countedToday: '今日は登録済み',
  notCountedToday: '今日はまだです',
  nextBonus: '次のボーナス',
  toGo_other: 'あと{{count}}日',
  noBonus: {
    all_earned: {
      figure: 'すべて達成',
      note: '今月分は獲得済み',
      line: '今月のボーナスはすべて達成',
    },
    out_of_reach: {
      figure: '来月から',
      note: '今月は日数不足',
      line: '次のボーナスは来月から',
    },
  },
  unlinked: '記録はできますが、ポイントを貯めるにはカードの連携が必要です。',
  stamps: {
    title: '{{month}}のスタンプカード',
    summary: '{{total}}日中{{count}}日分のスタンプ',
    rule: 'レシートを登録した日に、スタンプが1つ付きます。毎月{{first}}日からは、登録した日ごとに{{points}} pt貯まります。',
    next_other: 'あと{{count}}日で +{{points}} pt',
  },
  history: '獲得履歴',
  registration: 'レシート登録',
  bonus: '{{days}}日達成ボーナス',
  credited: '反映済み',
  uncredited: '反映待ち',
  none: 'ポイントはまだありません。レシートを登録して貯めましょう。',
  how: 'ポイントのしくみ',
};
