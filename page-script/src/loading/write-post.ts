import type { PageConfig } from '../../page-options';
import type { Post } from '../../read-response';
import { parseAddress } from '../address';
import { editTags } from '../markup';
import { holdRefresh } from '../navigation/refresh';
import { declareEncoding, declareEncodingOnNewElements } from './legacy-encoding';

/** Hooks do not reach inside a worker, so ad code may not make one from a string of its own. */
const SITE_WORKERS_ONLY = "worker-src 'self'";

/** A policy stays in force after its element has gone. */
function enforce(policy: string): void {
  const meta = Object.assign(document.createElement('meta'), {
    httpEquiv: 'Content-Security-Policy',
    content: policy,
  });
  document.head.append(meta);
}

/** The web build's frame would otherwise look for the post's files at the app's address. */
function withBase(html: string, url: string): string {
  const own = /<base\s[^>]*href=["']?([^"'\s>]+)/i.exec(html)?.[1] ?? '';
  const base = Object.assign(document.createElement('base'), { href: parseAddress(own, url)?.href ?? url });
  // Anything but a comment before the doctype would put the page in quirks mode.
  return html.replace(
    /^(?:\s|<!(?=--)[\s\S]*?-->|<[!?][^>]*>|<html\b[^>]*>|<head\b[^>]*>)*/i,
    (start) => start + base.outerHTML,
  );
}

/**
 * Replaces the shell with the post. Opening a document drops its listeners, so `prepare` is called after that,
 * and before any of the post is parsed.
 */
export function writePost(post: Post, { source, block }: PageConfig, prepare: () => void): void {
  if (source === 'fetch' && post.url !== location.href.split('#')[0] && location.protocol !== 'about:') {
    history.replaceState(null, '', post.url + location.hash);
  }
  post.policy?.split(',').forEach(enforce);
  // A browser fetches an old post's http photos over https, but a web view refuses them.
  if (location.protocol === 'https:') enforce('upgrade-insecure-requests');
  if (block) enforce(SITE_WORKERS_ONLY);
  const { html } = editTags(post.html, (tag) => holdRefresh(tag) ?? declareEncoding(tag, post.encoding));
  declareEncodingOnNewElements(post.encoding);

  document.open();
  prepare();
  document.write(source === 'parent' ? withBase(html, post.url) : html);
  document.close();
}
