import {createMemoryServices} from '@tsumoreshi/dev/src/memory-device/memory-services';
import {renderForMember} from './test/render-for-member';
import {useFaq} from './use-faq';
import {usePartners} from './use-partners';
import {useAwards, usePointSummary} from './use-points';
import {useToday} from './use-today';

let services;

beforeEach(async () => {
  services = createMemoryServices();
  await services.signIn();
});

test('points, awards, the FAQ and the partners are readable offline, as of when they were fetched', async () => {
  const useAll = () =>
    [usePointSummary(), useAwards(), useFaq('en'), usePartners()].map(
      ({data, dataUpdatedAt, status}) => ({data, dataUpdatedAt, status}),
    );
  const first = await renderForMember(services, useAll);
  await first.becomes(Array(4).fill({data: expect.anything()}));
  const fetched = first.result.current.map(({data}) => ({
    data,
    status: 'error',
  }));
  first.unmount();
  const wentOffline = Date.now();
  services.restart();
  services.network.setOnline(false);

  const {result, becomes} = await renderForMember(services, useAll);
  await becomes(fetched);
  expect(
    Math.max(...result.current.map(({dataUpdatedAt}) => dataUpdatedAt)),
  ).toBeLessThanOrEqual(wentOffline);
  services.network.setOnline(true);
  await becomes(Array(4).fill({status: 'success'}));
});

test("today and the month's points follow the clock past midnight in Japan", async () => {
  services.clock.setNow('2027-03-31T14:50:00Z');
  const {becomes} = await renderForMember(services, () => [
    useToday(),
    usePointSummary().data?.monthKey,
  ]);
  await becomes(['2027-03-31', '2027-03']);
  services.clock.setNow('2027-03-31T15:00:00Z');
  await becomes(['2027-04-01', '2027-04']);
});
