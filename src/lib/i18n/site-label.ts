import { getSite, type SiteId } from '@kkachi/contract/catalogue';

import { i18n } from './i18n';

export function siteLabel(siteId: SiteId): string {
  const site = getSite(siteId);
  return i18n.language === 'ko' ? site.koreanName : site.name;
}
