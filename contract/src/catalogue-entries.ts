type Count = 'upvotes' | 'comments';

export interface BoardEntry {
  key: string;
  name: string;
  /** A hot-deal board: polled all day, and offered as a source of alerts. */
  deals?: boolean;
  /** These three override the site's. */
  url?: string;
  searchable?: boolean;
  lacks?: Count[];
}

export interface SiteEntry {
  name: string;
  koreanName: string;
  /** Drawn in the tinted square beside each of its boards. */
  initial: string;
  /** Its pages live on these hosts and their subdomains. */
  domains: string[];
  boardUrl: (key: string) => string;
  searchable: boolean;
  /** Counts that its lists never show. */
  lacks?: Count[];
  boards: BoardEntry[];
}

export const SITE_ENTRIES = {
  ppomppu: {
    name: 'Ppomppu',
    koreanName: '뽐뿌',
    initial: '뽐',
    domains: ['ppomppu.co.kr'],
    boardUrl: (key) => `https://m.ppomppu.co.kr/new/bbs_list.php?id=${key}`,
    searchable: true,
    boards: [
      { key: 'ppomppu', name: '뽐뿌게시판', deals: true },
      { key: 'ppomppu4', name: '해외뽐뿌', deals: true },
      { key: 'hot', name: 'HOT 게시글', url: 'https://www.ppomppu.co.kr/hot.php', searchable: false },
      { key: 'humor', name: '유머/감동' },
      { key: 'freeboard', name: '자유게시판' },
      { key: 'car', name: '자동차포럼' },
      { key: 'money', name: '재테크포럼' },
      { key: 'house', name: '부동산포럼' },
    ],
  },
  clien: {
    name: 'Clien',
    koreanName: '클리앙',
    initial: '클',
    domains: ['clien.net'],
    boardUrl: (key) => `https://m.clien.net/service/board/${key}`,
    // robots.txt bars every address with a query.
    searchable: false,
    boards: [
      { key: 'jirum', name: '알뜰구매', deals: true },
      { key: 'park', name: '모두의공원' },
      { key: 'news', name: '새로운소식' },
      { key: 'use', name: '사용기' },
      { key: 'lecture', name: '팁과강좌' },
      { key: 'kin', name: '아무거나질문' },
      { key: 'cm_car', name: '굴러간당' },
      { key: 'cm_stock', name: '주식한당' },
      { key: 'cm_iphonien', name: '아이포니앙' },
    ],
  },
  ruliweb: {
    name: 'Ruliweb',
    koreanName: '루리웹',
    initial: '루',
    domains: ['ruliweb.com'],
    boardUrl: (key) => `https://m.ruliweb.com/${key.replace('_', '/')}`,
    // robots.txt bars its search parameters.
    searchable: false,
    boards: [
      { key: '1020', name: '핫딜', deals: true, url: 'https://m.ruliweb.com/market/board/1020' },
      { key: 'best_all', name: '전체 베스트' },
      { key: 'best_humor', name: '유머 베스트' },
      { key: 'best_humor_only', name: '유머만 베스트' },
      { key: 'best_game', name: '게임 베스트' },
      { key: 'best_hobby', name: '취미 베스트' },
      { key: 'best_userinfo', name: '정보 베스트' },
      { key: '300143', name: '유머 게시판', url: 'https://m.ruliweb.com/community/board/300143' },
    ],
  },
  quasarzone: {
    name: 'Quasarzone',
    koreanName: '퀘이사존',
    initial: '퀘',
    domains: ['quasarzone.com'],
    boardUrl: (key) => `https://quasarzone.com/bbs/${key}`,
    // Its only known search form needs a session token.
    searchable: false,
    boards: [{ key: 'qb_saleinfo', name: '지름/할인정보', deals: true }],
  },
  arca: {
    name: 'Arca',
    koreanName: '아카라이브',
    initial: '아',
    domains: ['arca.live'],
    boardUrl: (key) => `https://arca.live/b/${key}`,
    searchable: true,
    boards: [
      { key: 'hotdeal', name: '핫딜 채널', deals: true },
      { key: 'live', name: '베스트 라이브' },
      { key: 'headline', name: '개념글 모음' },
      { key: 'singbung', name: '싱글벙글' },
    ],
  },
  zod: {
    name: 'ZOD',
    koreanName: '조드',
    initial: 'Z',
    domains: ['zod.kr'],
    boardUrl: (key) => `https://zod.kr/${key}`,
    searchable: true,
    boards: [{ key: 'deal', name: '특가', deals: true }],
  },
  eomisae: {
    name: 'Eomisae',
    koreanName: '어미새',
    initial: '어',
    domains: ['eomisae.co.kr'],
    boardUrl: (key) => `https://eomisae.co.kr/${key}`,
    searchable: true,
    boards: [
      { key: 'fs', name: '인기정보', deals: true },
      { key: 'os', name: '패션정보', deals: true },
      { key: 'rt', name: '기타정보', deals: true },
    ],
  },
  dealbada: {
    name: 'Dealbada',
    koreanName: '딜바다',
    initial: '딜',
    domains: ['dealbada.com'],
    boardUrl: (key) => `https://www.dealbada.com/bbs/board.php?bo_table=${key}`,
    searchable: true,
    boards: [
      { key: 'deal_domestic', name: '국내핫딜', deals: true },
      { key: 'deal_oversea', name: '해외핫딜', deals: true },
    ],
  },
  ozbargain: {
    name: 'OzBargain',
    koreanName: '오즈바겐',
    initial: 'Oz',
    domains: ['ozbargain.com.au'],
    boardUrl: (key) => `https://www.ozbargain.com.au/${key}`,
    // robots.txt bars /search/.
    searchable: false,
    boards: [{ key: 'deals', name: 'New deals', deals: true }],
  },
  dcinside: {
    name: 'DCInside',
    koreanName: '디시인사이드',
    initial: '디',
    domains: ['dcinside.com'],
    boardUrl: (key) => `https://m.dcinside.com/board/${key}`,
    searchable: true,
    boards: [
      { key: 'dcbest', name: '실시간 베스트' },
      { key: 'programming', name: '프로그래밍' },
      { key: 'rlike', name: '로그라이크' },
      { key: 'mf', name: '남자패션' },
    ],
  },
  theqoo: {
    name: 'Theqoo',
    koreanName: '더쿠',
    initial: '더',
    domains: ['theqoo.net'],
    boardUrl: (key) => `https://theqoo.net/${key}`,
    searchable: false,
    lacks: ['upvotes'],
    boards: [
      { key: 'hot', name: 'HOT' },
      { key: 'square', name: '스퀘어' },
      { key: 'talk', name: '일상토크' },
      { key: 'ktalk', name: '케이돌토크' },
      { key: 'dyb', name: '드영배' },
      { key: 'beauty', name: '뷰티' },
    ],
  },
  bobaedream: {
    name: 'Bobaedream',
    koreanName: '보배드림',
    initial: '보',
    domains: ['bobaedream.co.kr'],
    boardUrl: (key) => `https://www.bobaedream.co.kr/list?code=${key}`,
    searchable: true,
    boards: [
      { key: 'best', name: '베스트글' },
      { key: 'freeb', name: '자유게시판' },
      { key: 'strange', name: '유머게시판' },
      { key: 'humor', name: '신유머/이슈' },
      { key: 'accident', name: '교통사고·블박' },
      { key: 'cnews', name: '자동차뉴스/토론' },
    ],
  },
  todayhumor: {
    name: 'TodayHumor',
    koreanName: '오늘의유머',
    initial: '오',
    domains: ['todayhumor.co.kr'],
    boardUrl: (key) => `https://m.todayhumor.co.kr/list.php?table=${key}`,
    searchable: true,
    boards: [
      { key: 'bestofbest', name: '베오베' },
      { key: 'humorbest', name: '베스트' },
      { key: 'humordata', name: '유머자료' },
      { key: 'freeboard', name: '자유' },
      { key: 'sisa', name: '시사' },
    ],
  },
  inven: {
    name: 'Inven',
    koreanName: '인벤',
    initial: '인',
    domains: ['inven.co.kr'],
    boardUrl: () => 'https://hot.inven.co.kr/',
    searchable: false,
    boards: [{ key: 'hot', name: '핫벤' }],
  },
  instiz: {
    name: 'Instiz',
    koreanName: '인스티즈',
    initial: '티',
    domains: ['instiz.net'],
    boardUrl: (key) => `https://www.instiz.net/${key}`,
    searchable: true,
    boards: [
      { key: 'pt', name: '이슈' },
      { key: 'name', name: '일상' },
      { key: 'name_enter', name: '연예' },
    ],
  },
  humoruniv: {
    name: 'Humoruniv',
    koreanName: '웃긴대학',
    initial: '웃',
    domains: ['humoruniv.com'],
    boardUrl: (key) => `https://m.humoruniv.com/board/list.html?table=${key}`,
    searchable: true,
    boards: [{ key: 'pds', name: '웃긴자료' }],
  },
  dogdrip: {
    name: 'Dogdrip',
    koreanName: '개드립',
    initial: '개',
    domains: ['dogdrip.net'],
    boardUrl: (key) => `https://www.dogdrip.net/${key}`,
    searchable: true,
    boards: [
      { key: 'dogdrip', name: '개드립' },
      { key: 'userdog', name: '유저 개드립' },
      { key: 'doc', name: '읽을 거리 판' },
      { key: 'computer', name: '컴퓨터 판' },
      { key: 'stock', name: '주식 판' },
    ],
  },
  etoland: {
    name: 'Etoland',
    koreanName: '이토랜드',
    initial: '이',
    domains: ['etoland.co.kr'],
    boardUrl: (key) => `https://etoland.co.kr/${key}/list`,
    searchable: true,
    boards: [{ key: 'hit', name: 'HIT' }],
  },
  geeknews: {
    name: 'GeekNews',
    koreanName: '긱뉴스',
    initial: 'G',
    domains: ['hada.io'],
    boardUrl: () => 'https://news.hada.io/',
    searchable: false,
    lacks: ['upvotes', 'comments'],
    boards: [{ key: 'news', name: 'News' }],
  },
  hackernews: {
    name: 'Hacker News',
    koreanName: '해커뉴스',
    initial: 'Y',
    domains: ['news.ycombinator.com'],
    boardUrl: () => 'https://news.ycombinator.com/',
    searchable: false,
    boards: [{ key: 'front', name: 'Front page' }],
  },
} satisfies Record<string, SiteEntry>;

export type SiteId = keyof typeof SITE_ENTRIES;
