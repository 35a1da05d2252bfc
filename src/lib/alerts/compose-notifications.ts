import { filterReason } from '@/lib/feed/post-filter';
import { joinMeta } from '@/lib/i18n/format';
import { i18n } from '@/lib/i18n/i18n';
import type { DealNotification } from '@/lib/push/push-channel';
import { describeDeal } from '@/lib/rules/rule-words';
import type { Settings } from '@/lib/settings/settings';

import { isTestAlert, type AlertEvent } from './alert-event';
import { isInQuietHours } from './quiet-hours';

export interface Announcement {
  notification: DealNotification;
  postIds: string[];
}

type Wording = Pick<DealNotification, 'title' | 'body'>;

const MOST_SHOWN_SINGLY = 3;

function singleId({ postId }: AlertEvent): string {
  return `post:${postId}`;
}

/** Named after its newest entry. It stands for that entry and all older ones. */
function summaryId({ id }: AlertEvent): string {
  return `summary:${id}`;
}

function wordSingle(entry: AlertEvent, settings: Settings): Wording {
  if (isTestAlert(entry)) return { title: i18n.t('alerts.test.title'), body: i18n.t('alerts.test.body') };
  const hiddenBy = filterReason(entry, settings);
  if (hiddenBy)
    return { title: i18n.t('alerts.notification.hiddenTitle'), body: i18n.t(`alerts.hidden.${hiddenBy}`) };

  // A phone cuts a title at one line, and a deal's price comes last, so the deal goes in the body.
  const title = joinMeta(entry.ended && i18n.t('common.ended'), entry.keyword, describeDeal(entry));
  return { title, body: entry.title };
}

function wordSummary(entries: AlertEvent[], settings: Settings): Wording {
  const titles = entries.filter((entry) => !filterReason(entry, settings)).map(({ title }) => title);
  return {
    title: i18n.t('alerts.notification.summary', { total: entries.length }),
    body: titles.slice(0, MOST_SHOWN_SINGLY).join('\n') || i18n.t('alerts.notification.summaryHidden'),
  };
}

/** The entries, newest first, that a notification with one of these ids already stands for. */
export function findCovered(entries: AlertEvent[], shownIds: ReadonlySet<string>): AlertEvent[] {
  const summarised = entries.findIndex((entry) => shownIds.has(summaryId(entry)));
  return entries.filter(
    (entry, index) => (summarised >= 0 && index >= summarised) || shownIds.has(singleId(entry)),
  );
}

/** One notification for a post however many rules it met, and one summary for more than three posts. */
export function composeNotifications(entries: AlertEvent[], settings: Settings, now: Date): Announcement[] {
  const posts = [...new Map(entries.map((entry) => [entry.postId, entry])).values()];
  const isQuiet = isInQuietHours(settings.quietHours, now);

  if (posts.length > MOST_SHOWN_SINGLY) {
    const isSilent = isQuiet || posts.every(({ ended }) => ended);
    const notification = {
      id: summaryId(entries[0]!),
      post: null,
      isSilent,
      ...wordSummary(posts, settings),
    };
    return [{ notification, postIds: posts.map(({ postId }) => postId) }];
  }

  return posts.reverse().map((entry) => {
    const { postId, boardId, title, url, ended } = entry;
    const post = { postId, boardId, title, url };
    const notification = {
      id: singleId(entry),
      post,
      isSilent: isQuiet || ended,
      ...wordSingle(entry, settings),
    };
    return { notification, postIds: [postId] };
  });
}
