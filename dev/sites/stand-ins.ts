import type { SiteId } from '@kkachi/contract/catalogue';

import { arca } from './lists/arca';
import { bobaedream } from './lists/bobaedream';
import { clien } from './lists/clien';
import { dcinside } from './lists/dcinside';
import { dealbada } from './lists/dealbada';
import { dogdrip } from './lists/dogdrip';
import { eomisae } from './lists/eomisae';
import { etoland } from './lists/etoland';
import { geeknews } from './lists/geeknews';
import { hackernews } from './lists/hackernews';
import { humoruniv } from './lists/humoruniv';
import { instiz } from './lists/instiz';
import { inven } from './lists/inven';
import { ozbargain } from './lists/ozbargain';
import { ppomppu } from './lists/ppomppu';
import { quasarzone } from './lists/quasarzone';
import { ruliweb } from './lists/ruliweb';
import { theqoo } from './lists/theqoo';
import { todayhumor } from './lists/todayhumor';
import { zod } from './lists/zod';
import type { StandIn } from './stand-in';

export const STAND_INS: Record<SiteId, StandIn> = {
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
