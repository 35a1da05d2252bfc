import type { FeedItem } from '@kkachi/contract/feed';
import { aHistory, anAlert, aPost, aRule } from '@test/app/builders';
import { renderInApp } from '@test/app/render-in-app';
import { screen } from '@testing-library/react-native';

import type { AlertRule } from '@/lib/rules/alert-rule';

import { WhyNoAlert } from '../WhyNoAlert';

const deal = aPost({
  boardId: 'ppomppu-ppomppu',
  title: '중고 charger',
  upvotes: 27,
  comments: 4,
  postedAt: new Date().toISOString(),
});

test.each<[string, Partial<AlertRule>, Partial<FeedItem>]>([
  ['27 of 30 upvotes', { minUpvotes: 30 }, {}],
  ['4 of 10 comments', { minComments: 10 }, {}],
  ['excluded by 중고', { excludeKeywords: ['중고'] }, {}],
  ['not one of its sources', { sourceBoardIds: ['clien-jirum'] }, {}],
  ['none of its keywords is in the title', { includeKeywords: ['ssd'] }, {}],
  ['silenced by the adult filter', {}, { adult: true }],
  ['matches, but is switched off', { enabled: false }, {}],
  ['matches, but has not synced yet', { syncState: 'failed' }, {}],
  ['matches, but the deal is over 24 hours old', {}, { postedAt: '2020-01-01T00:00:00Z' }],
  ['matches, and its alert is on the way', {}, {}],
])('a rule answers "%s"', async (answer, rule, post) => {
  await renderInApp(<WhyNoAlert post={{ ...deal, ...post }} onLeave={jest.fn()} />, {
    rules: { items: [aRule(rule)] },
  });
  expect(screen.getByText(answer)).toBeOnTheScreen();
});

test('a rule that has alerted says so, although the votes have since fallen', async () => {
  await renderInApp(<WhyNoAlert post={deal} onLeave={jest.fn()} />, {
    rules: { items: [aRule({ minUpvotes: 30 })] },
    alerts: aHistory([anAlert({ postId: deal.id })]),
  });
  expect(screen.getByText('already alerted you')).toBeOnTheScreen();
});
