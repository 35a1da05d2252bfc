import type { FeedItem } from '@kkachi/contract/feed';
import { router } from 'expo-router';

export function openNewRule(): void {
  router.navigate('/rule/new');
}

/** "Alert me about deals like this": a new rule with a keyword guessed from the title. */
export function openRuleLike({ title }: Pick<FeedItem, 'title'>): void {
  router.navigate({ pathname: '/rule/new', params: { like: title } });
}

export function openRule(ruleId: string): void {
  router.navigate({ pathname: '/rule/[ruleId]', params: { ruleId } });
}
