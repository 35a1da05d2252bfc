import { findSiteByHost } from '@kkachi/contract/catalogue';

import { MESSAGE_LIMITS } from '../message-limits';
import { COMMAND_RECEIVER, type PageCommand, type PageConfig } from '../page-options';
import type { Post } from '../read-response';
import { blockRequests } from './blocking/block-requests';
import { hideAds } from './blocking/hide-ads';
import { createTally } from './blocking/tally';
import { openChannel, type Send } from './channel';
import { createDarkSwitch } from './dark/dark-mode';
import { whenParsed } from './elements';
import { collectImages } from './images/collect-images';
import { fetchPost } from './loading/fetch-post';
import { writePost } from './loading/write-post';
import { guardNavigation } from './navigation/guard-navigation';
import { fitDesktopPage } from './text/fit-desktop-page';
import { createTextSizer } from './text/text-size';

/** The page script's entry point. A second call in the same page does nothing. */
export function start(config: PageConfig): void {
  if (Object.hasOwn(window, COMMAND_RECEIVER)) return;
  const { source } = config;
  const { parent } = window;
  const channel = openChannel(config);
  const send: Send = (message) => channel?.(message);
  const requested = new URL(source === 'direct' ? location.href : config.url);
  const siteId = findSiteByHost(requested.hostname)?.id;
  const setScale = createTextSizer();
  const setDark = createDarkSwitch(siteId);
  // Settings that change while the post is on its way are kept until it is here.
  let { scale, darkEngine } = config;
  let begun = false;

  function applySettings(): void {
    if (!begun) return;
    setDark(darkEngine);
    setScale(scale);
  }

  function begin(url: URL, encoding: string): void {
    begun = true;
    if (config.block) {
      blockRequests(config, createTally(send));
      hideAds(siteId);
    }
    guardNavigation({ url, encoding, inShell: source !== 'direct' }, channel);
    fitDesktopPage(siteId);
    applySettings();
    send({ type: 'ready', url: url.href });
    whenParsed(() => send({ type: 'loaded', title: document.title.slice(0, MESSAGE_LIMITS.titleLength) }));
  }

  function show(post: Post): void {
    writePost(post, config, () => {
      if (source === 'parent') listenToParent();
      begin(new URL(requested.hash, post.url), post.encoding);
    });
  }

  function obey(command: PageCommand): void {
    if (command.type === 'set-scale') scale = command.scale;
    if (command.type === 'set-dark') darkEngine = command.darkEngine;
    if (command.type === 'collect-images') void collectImages(siteId).then(send);
    if (command.type === 'show-page' && !begun) {
      show({ type: 'post', url: config.url, html: command.html, encoding: command.encoding, policy: null });
    }
    applySettings();
  }

  function listenToParent(): void {
    addEventListener('message', (event: MessageEvent<PageCommand>) => {
      if (event.source !== parent) return;
      event.stopImmediatePropagation();
      obey(event.data);
    });
    // A sandboxed frame cannot cancel its own navigation, so the app is asked to put the post back.
    addEventListener('pagehide', () => send({ type: 'redirect', url: config.url }));
  }

  Object.defineProperty(window, COMMAND_RECEIVER, { value: obey });
  if (source === 'direct') {
    begin(requested, document.characterSet.toLowerCase());
  } else if (source === 'parent') {
    listenToParent();
    send({ type: 'need-page' });
  } else {
    void fetchPost(config.url).then((outcome) => (outcome.type === 'post' ? show(outcome) : send(outcome)));
  }
}
