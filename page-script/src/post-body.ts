import type { SiteId } from '@kkachi/contract/catalogue';

/** Boards built on Rhymix or XE. Comments share `.xe_content`, so the more exact selectors come first. */
const RHYMIX = ['.xe_content[class*="document_"]', 'article .xe_content', '.rhymix_content'];

/** Where each site's desktop and mobile pages keep what the author wrote. */
const BODY_SELECTORS: Record<SiteId, string[]> = {
  ppomppu: ['#KH_Content', '.board-contents'],
  clien: ['.post_content', '.post_article'],
  ruliweb: ['.view_content'],
  quasarzone: ['#new_contents', '.view-content'],
  arca: ['.article-content'],
  zod: RHYMIX,
  eomisae: RHYMIX,
  dealbada: ['#bo_v_img, #bo_v_con'],
  ozbargain: ['.node .foxshot-container, .node .content'],
  dcinside: ['.thum-txtin', '.write_div'],
  theqoo: RHYMIX,
  bobaedream: ['.bodyCont', '.article-body'],
  todayhumor: ['.viewContent', '.view_content'],
  inven: ['#powerbbsContent', '#imageCollectDiv'],
  instiz: ['#memo_content_1', '#memo_content'],
  humoruniv: ['.daum-wm-content', '#cnts'],
  dogdrip: RHYMIX,
  etoland: ['#view_content', '.view-content'],
  geeknews: ['#topic_contents'],
  hackernews: ['.fatitem'],
};

export function bodySelectors(siteId: SiteId | undefined): string[] {
  return siteId ? BODY_SELECTORS[siteId] : [];
}

/** The parts of the post's body, or none where the site's layout is not known. */
export function findPostBody(siteId: SiteId | undefined): HTMLElement[] {
  const selector = bodySelectors(siteId).find((each) => document.querySelector(each));
  // Only the first match of each part counts: later ones are comments or other posts.
  return selector?.split(',').flatMap((part) => document.querySelector<HTMLElement>(part) ?? []) ?? [];
}
