import { DEAL_BOARDS } from '@kkachi/contract/catalogue';
import { MINUTE_MS } from '@kkachi/contract/limits';

import type { MemoryRelay } from '../../dev/relay/memory-relay';
import { aHistory, anAlert, aRule, numberedId } from '../../test/app/builders';

export const CHARGERS = aRule({
  includeKeywords: ['충전기', 'charger'],
  excludeKeywords: ['중고'],
  minUpvotes: 30,
  sourceBoardIds: ['ppomppu-ppomppu', 'clien-jirum', 'ozbargain-deals'],
});

export const TALKED_ABOUT = aRule({
  id: numberedId(2),
  includeKeywords: [],
  minComments: 40,
  sourceBoardIds: DEAL_BOARDS.map(({ id }) => id),
});

export const LONGEST = aRule({
  id: numberedId(3),
  includeKeywords: [
    '삼성전자비스포크그랑데인공지능세탁기건조기일체형콤보이십오킬로그램모델',
    'Supercalifragilisticexpialidocious4000XL',
    'ssd',
  ],
  excludeKeywords: [
    '중고',
    '리퍼',
    '전시상품',
    '해외직구',
    'refurbished',
    'used',
    '케이스',
    '필름',
    '거치대',
    '호환',
  ],
  minUpvotes: 100_000,
  minComments: 100_000,
  sourceBoardIds: DEAL_BOARDS.slice(1).map(({ id }) => id),
});

export function manyRules(count: number) {
  return Array.from({ length: count }, (_, index) =>
    aRule({ id: numberedId(100 + index), includeKeywords: [`상품 ${index + 1}`] }),
  );
}

export function sampleHistory() {
  const talkedAbout = { ruleId: TALKED_ABOUT.id, keyword: null, read: true };
  const entries = [
    { title: '[11번가] 65W GaN 3포트 충전기 (17,900원/무료)', keyword: '충전기' },
    { title: 'USB-C Charger 100W $39 Delivered', boardId: 'ozbargain-deals', upvotes: 35, comments: 8 },
    {
      ...talkedAbout,
      title: '[옥션] 27인치 QHD 180Hz 모니터 (169,000원)',
      upvotes: 21,
      comments: 48,
      ended: true,
    },
    { ...talkedAbout, title: '[스포] 최종화 한정판 블루레이', comments: 52, spoiler: true },
    {
      title: '[쿠팡] 팬티형 기저귀 4단계 156매 (32,400원)',
      ruleId: numberedId(99),
      keyword: '기저귀',
      upvotes: 7,
      read: true,
    },
  ];
  return aHistory(
    entries.map((entry, place) =>
      anAlert({
        ...entry,
        postId: `ppomppu:earlier-${place}`,
        receivedAt: new Date(Date.now() - (1.5 + place * 70) * MINUTE_MS).toISOString(),
      }),
    ),
  );
}

export function emitSampleDeals(relay: MemoryRelay) {
  relay.fill('clien-jirum', 40, (index) => ({
    title: `오늘의 특가 ${index}`,
    upvotes: index % 33,
    comments: index % 9,
  }));
  relay.emit({ title: '[번개장터] 중고 맥세이프 충전기 (19,000원)', upvotes: 33 });
  relay.emit({ title: '[네이버] 차량용 무선 충전기 15W (12,900원/무료)', upvotes: 27, comments: 5 });
  relay.emit({
    title: 'USB-C Charger 100W $39 Delivered',
    boardId: 'ozbargain-deals',
    upvotes: 35,
    comments: 8,
  });
  relay.emit({ title: '[11번가] 65W GaN 3포트 충전기 (17,900원/무료)', upvotes: 42, comments: 17 });
}
