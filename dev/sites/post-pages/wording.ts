export interface Wording {
  language: 'ko' | 'en';
  upvotes: string;
  comments: string;
  shop: string;
  paragraphs: string[];
  /** A nickname and what it wrote. */
  replies: [string, string][];
  /** A headline and the line under it. */
  ads: [string, string][];
}

const KOREAN_DEAL: Wording = {
  language: 'ko',
  upvotes: '추천',
  comments: '댓글',
  shop: '쇼핑몰에서 보기',
  paragraphs: [
    '장바구니에 담아 두고 지켜보던 건데 오늘 가격이 내려가서 올립니다. 상품 페이지에서 쿠폰을 먼저 받아야 이 가격이 나옵니다.',
    '지난번에 받은 상자 사진입니다. 포장은 꼼꼼했고 주문 다음 날 도착했어요.',
    '옵션마다 가격이 조금씩 다르니 결제 전에 한 번 더 확인하세요.',
  ],
  replies: [
    ['알뜰곰', '기다리던 가격이네요. 덕분에 하나 샀습니다.'],
    ['새벽배송', '쿠폰은 앱에서만 보이는 것 같아요.'],
    ['통장지킴이', '지난달보다 삼천 원쯤 싸네요. 추천 누르고 갑니다.'],
    ['느긋한오후', '방금 결제했는데 아직 재고 있습니다.'],
  ],
  ads: [
    ['첫 구매 90% 쿠폰', '오늘 자정까지만 드려요'],
    ['내 보험료, 새고 있진 않나요?', '30초 만에 비교하기'],
    ['신작 RPG 사전 예약', '지금 예약하면 전설 장비 지급'],
  ],
};

const KOREAN_TALK: Wording = {
  ...KOREAN_DEAL,
  paragraphs: [
    '늘 읽기만 하다가 처음으로 글을 써 봅니다. 다른 분들 생각도 궁금하네요.',
    '글만 올리기 심심해서 주말에 찍은 사진도 몇 장 붙입니다.',
    '끝까지 읽어 주셔서 고맙습니다. 다들 좋은 하루 보내세요.',
  ],
  replies: [
    ['산책하는곰', '사진 색감이 정말 좋네요. 어디인가요?'],
    ['퇴근요정', '저도 비슷하게 생각했어요. 잘 읽었습니다.'],
    ['보리차', '두 번째 사진은 배경화면으로 써도 될까요?'],
    ['느긋한오후', '다음 글도 기다릴게요.'],
  ],
};

const ENGLISH_DEAL: Wording = {
  language: 'en',
  upvotes: 'Votes',
  comments: 'Comments',
  shop: 'Go to deal',
  paragraphs: [
    'I have had this on my watch list for a while and it dropped today. Clip the coupon on the product page to get this price.',
    'Here is how my last order turned up: well packed, and on the next day.',
    'The price differs a little by option, so check before you pay.',
  ],
  replies: [
    ['thriftywombat', 'Just the price I was waiting for. Got one, thanks.'],
    ['earlybird', 'The coupon only shows in their app for me.'],
    ['pennywise42', 'A few dollars under last month. Have a vote.'],
    ['slowarvo', 'Still in stock as of a minute ago.'],
  ],
  ads: [
    ['90% off your first order', 'Ends at midnight'],
    ['Paying too much for cover?', 'Compare in 30 seconds'],
    ['A new RPG is coming', 'Sign up now for legendary gear'],
  ],
};

const ENGLISH_TALK: Wording = {
  ...ENGLISH_DEAL,
  paragraphs: [
    'I have read this board for years and this is my first post. I would like to hear what others make of it.',
    'Text alone felt dull, so here are a few photos from the weekend.',
    'Thanks for reading to the end.',
  ],
  replies: [
    ['ridgewalker', 'Lovely colours. Where were these taken?'],
    ['offbyone', 'I came to much the same view. Good write-up.'],
    ['barleytea', 'May I use the second one as a wallpaper?'],
    ['slowarvo', 'Looking forward to the next one.'],
  ],
};

export function wordingFor(siteId: string, isDeal: boolean): Wording {
  if (['ozbargain', 'hackernews'].includes(siteId)) return isDeal ? ENGLISH_DEAL : ENGLISH_TALK;
  return isDeal ? KOREAN_DEAL : KOREAN_TALK;
}
