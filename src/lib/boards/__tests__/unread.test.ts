import { aPost } from '@test/app/builders';

import { hasUnread } from '../unread';

const shown = [aPost({ id: 'clien:8' }), aPost({ id: 'clien:7' })];

it.each([
  ['a board never opened', null, 'clien:8', true],
  ['a post that the app has not fetched', 'clien:8', 'clien:9', true],
  ['a later post than the one recorded', 'clien:7', 'clien:8', true],
  ['the post already seen', 'clien:8', 'clien:8', false],
  ['a status that lags behind the feed', 'clien:8', 'clien:7', false],
  ['a board that the relay has not read', null, null, false],
])('decides the dot for %s', (_, lastSeenId, latestId, isUnread) => {
  expect(hasUnread(lastSeenId, latestId, shown)).toBe(isUnread);
});
