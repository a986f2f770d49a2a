import { millisecondsInHour } from 'date-fns/constants';
import type { TrendKind } from '../../src/domain/trends/trend';
import { seedUser } from '../sampleData';
import { seedTrends } from '../sampleTrends';
import { type Scenario, type Scenarios, tapControl } from './scenario';

function prepareTrends(options?: Parameters<typeof seedTrends>[1]): Scenario['prepare'] {
  return services => Promise.all([seedUser(services), seedTrends(services, options)]);
}

function openList(kind: TrendKind, trendLabel?: RegExp): Scenario['navigate'] {
  return async (page, t) => {
    await tapControl(page, t('common.tabs.Radar'), 'tab');
    await tapControl(page, t(`radar.kinds.${kind}`), 'radio');
    if (trendLabel) await tapControl(page, trendLabel);
  };
}

const prepareSampleData = prepareTrends({
  mapTrends: trends => trends.map(trend => ({ ...trend, source: 'sample' })),
});

export const radarScenarios: Scenarios = {
  'radar-searches': { prepare: prepareTrends(), navigate: openList('search') },
  'radar-formats': { prepare: prepareTrends(), navigate: openList('format') },
  'radar-hashtags-cached': {
    prepare: prepareTrends({ ageMs: 3.5 * millisecondsInHour }),
    navigate: openList('hashtag'),
  },
  'radar-sample-data': { prepare: prepareSampleData, navigate: openList('hashtag') },
  'radar-trend-sheet': { prepare: prepareTrends(), navigate: openList('hashtag', /#sourdough/) },
  'radar-no-data': {
    prepare: prepareTrends({ mapTrends: () => [] }),
    navigate: openList('search'),
  },
  'radar-offline': { prepare: seedUser, navigate: openList('search') },
  'radar-loading': {
    prepare(services) {
      services.apiBaseUrl = '/unanswered';
      return seedUser(services);
    },
    route: page => page.route('**/unanswered/**', () => undefined),
    navigate: openList('search'),
  },
  'radar-top-trend': { prepare: prepareTrends() },
  'radar-top-trend-sample-data': { prepare: prepareSampleData },
};
