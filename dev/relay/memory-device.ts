import { alertId, type Alert } from '@kkachi/contract/alert';
import type { FeedItem } from '@kkachi/contract/feed';
import { foldPost, foldRule, judgePost } from '@kkachi/contract/match';
import type { RelayRule } from '@kkachi/contract/rule';

/** One install's rules and inbox. */
export class MemoryDevice {
  pushToken: string | null = null;
  readonly rules = new Map<string, RelayRule>();
  readonly inbox = new Map<string, Alert>();
  /** Outlives the inbox and the rule, so that an edited or re-enabled rule repeats nothing. */
  private readonly recorded = new Set<string>();
  private readonly waiting = new Set<() => void>();
  readonly secret: string;

  constructor(secret: string) {
    this.secret = secret;
  }

  check(post: FeedItem): void {
    const { id: postId, boardId, title, url, upvotes, comments, ended, spoiler } = post;
    for (const rule of this.rules.values()) {
      if (judgePost(foldPost(post), foldRule(rule)).kind !== 'match') continue;
      const id = alertId(rule.id, postId);
      this.deliver({ id, ruleId: rule.id, postId, boardId, title, url, upvotes, comments, ended, spoiler });
    }
  }

  deliver(alert: Alert): void {
    if (this.recorded.has(alert.id)) return;
    this.recorded.add(alert.id);
    this.inbox.set(alert.id, alert);
    this.wake();
  }

  wake(): void {
    for (const wake of this.waiting) wake();
  }

  async collect(waitMs: number, hungUp: AbortSignal): Promise<Alert[]> {
    if (this.inbox.size === 0) {
      await new Promise<void>((resolve) => {
        const wake = (): void => {
          clearTimeout(timer);
          this.waiting.delete(wake);
          resolve();
        };
        const timer = setTimeout(wake, waitMs);
        this.waiting.add(wake);
        hungUp.addEventListener('abort', wake);
      });
    }
    return [...this.inbox.values()];
  }
}
