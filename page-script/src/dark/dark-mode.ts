import type { SiteId } from '@kkachi/contract/catalogue';

import { DARK_PAGE } from '../../page-options';
import { elementsIn, holdsText, lineage, whenParsed } from '../elements';
import { findPostBody } from '../post-body';
import { NO_RESTYLING_TRANSITIONS } from '../restyling/overrides';
import { createSheet } from '../restyling/sheet';
import { isDark, over, WHITE } from './colour';
import type * as DarkEngine from './engine-entry';
import { readColour } from './read-colour';
import { startRepairs } from './repair';

declare global {
  interface Window {
    __kkachiDarkEngine?: typeof DarkEngine;
  }
}

/** A stylesheet that hangs must not leave the page in the curtain's two colours for good. */
const STYLESHEET_WAIT_MS = 2000;
const SAMPLED_TEXTS = 200;

function liesOnDark(element: HTMLElement): boolean {
  const { colorScheme } = getComputedStyle(document.documentElement);
  const prefersDark = !colorScheme.includes('light') || matchMedia('(prefers-color-scheme: dark)').matches;
  const canvas = colorScheme.includes('dark') && prefersDark ? readColour(DARK_PAGE.background) : WHITE;
  const layers = lineage(element).map((box) => readColour(getComputedStyle(box).backgroundColor));
  return isDark(layers.reduceRight((bottom, top) => over(top, bottom), canvas));
}

/** Judged where the words are: a dark frame around a white article is a light page. */
function isAlreadyDark(siteId: SiteId | undefined): boolean {
  const body = findPostBody(siteId);
  const texts =
    body.length > 0 ? body : elementsIn(document, 'body, body *').filter(holdsText).slice(0, SAMPLED_TEXTS);
  const samples = texts.length > 0 ? texts : elementsIn(document, 'body');
  return samples.filter(liesOnDark).length > samples.length * 0.7;
}

function whenStyled(callback: () => void): void {
  whenParsed(() => {
    const links = Array.from(document.querySelectorAll<HTMLLinkElement>('link[rel="stylesheet" i][href]'));
    const waiting = new AbortController();
    const finish = (): void => {
      if (waiting.signal.aborted) return;
      waiting.abort();
      callback();
    };
    const check = (): void => {
      if (document.readyState === 'complete' || links.every((link) => link.sheet)) finish();
    };
    for (const event of ['load', 'readystatechange']) {
      document.addEventListener(event, check, { capture: true, signal: waiting.signal });
    }
    setTimeout(finish, STYLESHEET_WAIT_MS);
    check();
  });
}

/** Gives nothing where the site's security policy bars inline scripts; the repairs then do all the work. */
function loadEngine(code: string): typeof DarkEngine | undefined {
  if (!window.__kkachiDarkEngine) {
    document.documentElement
      .appendChild(Object.assign(document.createElement('script'), { text: code }))
      .remove();
  }
  return window.__kkachiDarkEngine;
}

/** Returns the function that turns the page light again. */
function turnDark(siteId: SiteId | undefined, engineCode: string): () => void {
  const base = createSheet();
  base.add('*', NO_RESTYLING_TRANSITIONS);
  // Until its stylesheets show what kind of page this is, it is drawn in two colours, and never white.
  const curtain = createSheet();
  curtain.add('html', { 'background-color': DARK_PAGE.background });
  curtain.add('body, body *', { 'background-color': 'transparent', color: DARK_PAGE.text });
  const undo = [() => curtain.clear(), () => base.clear()];
  let wanted = true;

  whenStyled(() => {
    curtain.clear();
    if (!wanted || isAlreadyDark(siteId)) return base.clear();
    base.add('html', { 'background-color': DARK_PAGE.background });
    const engine = loadEngine(engineCode);
    try {
      engine?.turnOn();
    } finally {
      undo.unshift(startRepairs(), () => engine?.turnOff());
    }
  });

  return () => {
    wanted = false;
    for (const step of undo) step();
  };
}

/** Makes the function that turns the post dark, given Dark Reader's code, or light again, given null. */
export function createDarkSwitch(siteId: SiteId | undefined): (engineCode: string | null) => void {
  let turnLight: (() => void) | null = null;
  return (engineCode) => {
    if (engineCode !== null) {
      turnLight ??= turnDark(siteId, engineCode);
    } else {
      turnLight?.();
      turnLight = null;
    }
  };
}
