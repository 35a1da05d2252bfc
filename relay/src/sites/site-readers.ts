import type { SiteId } from '@kkachi/contract/catalogue';

import { arca } from './readers/arca';
import { bobaedream } from './readers/bobaedream';
import { clien } from './readers/clien';
import { dcinside } from './readers/dcinside';
import { dealbada } from './readers/dealbada';
import { dogdrip } from './readers/dogdrip';
import { eomisae } from './readers/eomisae';
import { etoland } from './readers/etoland';
import { geeknews } from './readers/geeknews';
import { hackernews } from './readers/hackernews';
import { humoruniv } from './readers/humoruniv';
import { instiz } from './readers/instiz';
import { inven } from './readers/inven';
import { ozbargain } from './readers/ozbargain';
import { ppomppu } from './readers/ppomppu';
import { quasarzone } from './readers/quasarzone';
import { ruliweb } from './readers/ruliweb';
import { theqoo } from './readers/theqoo';
import { todayhumor } from './readers/todayhumor';
import { zod } from './readers/zod';
import type { SiteReader } from './site-reader';

export const SITE_READERS: Record<SiteId, SiteReader> = {
  arca,
  bobaedream,
  clien,
  dcinside,
  dealbada,
  dogdrip,
  eomisae,
  etoland,
  geeknews,
  hackernews,
  humoruniv,
  instiz,
  inven,
  ozbargain,
  ppomppu,
  quasarzone,
  ruliweb,
  theqoo,
  todayhumor,
  zod,
};
