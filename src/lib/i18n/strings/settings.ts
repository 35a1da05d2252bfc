import type { Translation } from '../translation';

export const en = {
  subtitle: 'No account. No personal data.',
  sections: { appearance: 'Appearance', reading: 'Reading', alerts: 'Alerts', data: 'Your data' },
  theme: { label: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  textSize: {
    label: 'Text size',
    smaller: 'Smaller text',
    larger: 'Larger text',
    letter: 'A',
    sample: '65W GaN 충전기 50% off',
  },
  adBlock: {
    label: 'Block ads',
    hint: 'Inside the posts you open',
    stopped_one: '{{count, number}} request stopped',
    stopped_other: '{{count, number}} requests stopped',
    exceptions: 'Ads are allowed on',
    blockAgain: 'Block ads on {{site}} again',
  },
  spoilers: {
    label: 'Spoiler filter',
    hint: 'Hides posts tagged as spoilers',
    keywords: 'Spoiler keywords',
    keywordsHint: 'A title with any of these is hidden too',
  },
  adult: { label: 'Adult filter', hint: 'Also silences adult alerts' },
  notifications: {
    label: 'Notifications',
    allowed: 'Allowed',
    off: 'Off',
    offHint: 'Alerts reach only your history',
  },
  quietHours: {
    label: 'Quiet hours',
    hint: 'Alerts arrive without sound',
    fromHour: { label: 'From', earlier: 'Start earlier', later: 'Start later' },
    toHour: { label: 'Until', earlier: 'End earlier', later: 'End later' },
  },
  clearHistory: {
    label: 'Clear history',
    hint: 'Received alerts, read marks, cached posts',
    question: 'Clear history?',
    message:
      'This clears your alert history, the marks on posts you have opened, and cached posts. Boards, bookmarks, alert rules and settings stay.',
    confirm: 'Clear',
    done: 'History cleared',
  },
  deleteAll: {
    label: 'Delete all data',
    hint: 'From this phone and from the relay',
    question: 'Delete all data?',
    message:
      'Your boards, bookmarks, alert rules, history and settings are erased from this phone, and the relay forgets it as soon as it can be reached. Only a backup can bring them back.',
    confirm: 'Delete everything',
    done: 'All data deleted',
    failed: 'Could not delete everything. Try again.',
  },
  about: {
    label: 'About',
    hint: 'Version, privacy and licences',
    tagline: 'The magpie that brings good news',
    version: 'Version {{version}}',
    relayKnows: 'What the relay knows',
    id: {
      label: 'A random id',
      hint: 'With a random token and the hash of a secret, all made on this phone',
    },
    rules: { label: 'Rules that are switched on', hint: 'With your adult filter, and the alerts they cause' },
    requests: { label: 'Communities you request', hint: 'The name and address, not who asked' },
    never: {
      label: 'Nothing else',
      hint: 'It keeps no IP address, no searches and no record of what you read',
    },
    licences: 'Licences',
  },
} as const;

export const ko: Translation<typeof en> = {
  subtitle: '계정도, 개인정보도 없어요.',
  sections: { appearance: '화면', reading: '읽기', alerts: '알림', data: '내 데이터' },
  theme: { label: '테마', system: '시스템', light: '라이트', dark: '다크' },
  textSize: {
    label: '글자 크기',
    smaller: '글자 작게',
    larger: '글자 크게',
    letter: '가',
    sample: '65W GaN 충전기 50% 할인',
  },
  adBlock: {
    label: '광고 차단',
    hint: '게시글 안의 광고를 막아요',
    stopped_other: '지금까지 {{count, number}}건 차단',
    exceptions: '광고를 허용한 사이트',
    blockAgain: '{{site}} 광고 다시 차단',
  },
  spoilers: {
    label: '스포일러 필터',
    hint: '스포 표시가 붙은 글을 숨겨요',
    keywords: '스포일러 키워드',
    keywordsHint: '제목에 이 단어가 있는 글도 숨겨요',
  },
  adult: { label: '성인 콘텐츠 필터', hint: '성인 글은 알림도 보내지 않아요' },
  notifications: {
    label: '알림 권한',
    allowed: '허용됨',
    off: '꺼짐',
    offHint: '알림이 내역에만 쌓여요',
  },
  quietHours: {
    label: '방해 금지 시간',
    hint: '알림이 소리 없이 와요',
    fromHour: { label: '시작', earlier: '더 일찍 시작', later: '더 늦게 시작' },
    toHour: { label: '종료', earlier: '더 일찍 종료', later: '더 늦게 종료' },
  },
  clearHistory: {
    label: '기록 지우기',
    hint: '받은 알림, 읽음 표시, 임시 저장된 글',
    question: '기록을 지울까요?',
    message:
      '받은 알림, 읽은 글 표시, 임시 저장된 글 목록을 지워요. 게시판, 북마크, 알림 조건, 설정은 그대로 남아요.',
    confirm: '지우기',
    done: '기록을 지웠어요',
  },
  deleteAll: {
    label: '모든 데이터 삭제',
    hint: '이 휴대폰과 알림 서버에서 삭제해요',
    question: '모든 데이터를 삭제할까요?',
    message:
      '게시판, 북마크, 알림 조건, 기록, 설정을 이 휴대폰에서 삭제하고, 알림 서버에서도 연결되는 대로 삭제해요. 백업이 없으면 되돌릴 수 없어요.',
    confirm: '모두 삭제',
    done: '모든 데이터를 삭제했어요',
    failed: '모두 삭제하지 못했어요. 다시 시도해 주세요.',
  },
  about: {
    label: '앱 정보',
    hint: '버전, 개인정보, 라이선스',
    tagline: '반가운 소식을 물어다 드려요',
    version: '버전 {{version}}',
    relayKnows: '알림 서버가 아는 것',
    id: { label: '무작위 ID', hint: '이 휴대폰에서 만든 무작위 토큰, 비밀 값의 해시도 함께 보관해요' },
    rules: { label: '켜 둔 알림 조건', hint: '성인 필터 설정과 조건에 맞은 알림도 함께 보관해요' },
    requests: { label: '요청한 커뮤니티', hint: '이름과 주소만 남고, 누가 요청했는지는 남지 않아요' },
    never: { label: '그게 전부예요', hint: 'IP 주소, 검색어, 읽은 글은 저장하지 않아요' },
    licences: '라이선스',
  },
};
