import {startStack} from '@tsumoreshi/dev/src/stack/start-stack';
import {call} from '../../test/call';
import {writeFaq} from './write-faq';

const answersIn = items =>
  Object.fromEntries(items.map(({id, answer}) => [id, answer]));

test("the answers carry this server's rules and partners, in both languages", async () => {
  const stack = await startStack({
    settings: {
      POINTS_FIRST_EARNING_DAY: '3',
      POINTS_PER_DAY: '2',
      POINTS_TIERS: '7:1,21:1500',
      REVIEW_NAME: 'Kuchikomi',
    },
  });
  try {
    const {accessToken: token} = await stack.signIn();
    const ja = answersIn((await call(stack, 'GET /faq', {token})).body);
    const en = answersIn(
      (await call(stack, 'GET /faq?language=en', {token})).body,
    );

    expect(Object.keys(en)).toEqual(Object.keys(ja));
    expect(ja['daily-points']).toMatch(/毎月3日から.*2ポイント/);
    expect(en['daily-points']).toMatch(/From the 3rd .* 2 points/);
    expect(ja.bonus).toContain(
      '・7日達成：1ポイント\n・21日達成：1,500ポイント',
    );
    expect(en.bonus).toContain('• 7 days: 1 point\n• 21 days: 1,500 points');
    expect(ja['review-sharing']).toContain('Kuchikomi');
    expect(en['review-sharing']).toContain('Kuchikomi');
  } finally {
    await stack.stop();
  }
});

test.each(['ja', 'en'])(
  'rules that do not apply are left out in %s',
  language => {
    const answers = answersIn(
      writeFaq(language, {
        firstEarningDay: 1,
        pointsPerDay: 1,
        tiers: [],
        programme: 'P',
        reviewService: 'R',
      }),
    );
    expect(answers.bonus).toBeUndefined();
    expect(answers['no-points']).not.toMatch(/1日より前|before the 1st|false/);
  },
);
