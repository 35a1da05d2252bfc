import { describe, expect, it } from 'vitest';

import { titleMarks } from '../title-marks';

const titles = (text) => text.split(/\s*[|\n]\s*/).filter(Boolean);

// Model-labelled.
const CASES = {
  spoiler: {
    marked: titles(`
      [스포] 결말 | (약스포) 후기 | 강스포) 후기 | 스포주의 | 스포有 | 결말 스포 있음 | 결말스포 | [스포일러] | [Spoiler] | ［스포］
      [스포] 스포츠 영화 결말 | 앞은 노스포, 뒤는 강스포 | 스포) 후기 | (스포주의) | (스포있음) | 명조)스포) 후기 | 바하/스포) 후기
      원피스스포) 이번 화 | 스포일러 주의 | 스포일러) 후기 | 스포일러 | 스포일러 포함 리뷰 | 피아노 스포) 결말 | Spoiler: it was DNS
      ㅅㅍ 오늘 방송 | ㅅㅍㅈㅇ | ㅇㅅㅍ) 후기 | ㄱㅅㅍ) 후기 | 스포) 무한열차 | 스포) X맨 결말 | 스포 노트북 결말 | (댓글스포 주의)`),
    unmarked: titles(`
      노스포 | 노 스포 | 무스포 | 스포X | 스포 없음 | 스포無 | No spoilers | 스포무 | 스포 없는 후기 | (노스포) | [노 스포] | (스포X)
      스포츠 | 스포티지 | 스포티파이 | 스포이드 | 엑스포 | [부산 엑스포] | 트랜스포머 | 브이스포) 방송 | 비스포크 | 옥스포드 | 박스포장
      카본 스포일러 장착 | (리어 스포일러) | 립 스포일러 포함 바디킷 | ㄴㅅㅍ | ㅅㅍㄴㄴ | Rear Spoiler $89 | 엑스포주의사항 | 엑스포 주의사항 | 노스포 주의`),
  },
  adult: {
    marked: titles(`
      [후방] | 후방주의 | (약후방) | 약후) 사진 | ㅎㅂ) 사진 | ㅇㅎ) 사진 | 엄빠주의 | [19금] | 19) 사진 | [NSFW]
      [후방] 후방카메라 광고 모델 | 후방) 사진 | 사진 (후방) | (후방주의) | [약후] | (약후?) | ㅇㅎ?) 사진 | ㅇㅎ 수영복 화보 | 화보 ㅇㅎ
      ㅇㅎㅂ | ㄱㅎㅂ | ㅇㅎㅈㅇ | 사진 ㅎㅂ | ㅎㅂㅈㅇ | 19금) | 이 영화 19금이네 | (19) 사진 | [19] 사진 | 19 어른들 이야기 | 🔞 | (후방/스압)`),
    unmarked: titles(`
      후방카메라 | 후방 카메라 | 후방 주차 센서 | 후방 추돌 | 후방추월 | 후방주차 | 후방캠 | 블랙박스 (전방/후방)
      19인치 | 19 인치 휠 | 19,900원 | 코로나19 | 19시 | 19 일까지 할인 | 특가 (19) | (~6/19) | (~6/19금) | 9월 19금 마감 | 19 Crimes Wine
      성인용 기저귀 | 성인 1인권 | 음성인식 | 삼성인터넷 | 예약후 방문 | (계약후) | 신약후보 | ㅇㅎ 이제 알겠네 | 그렇구나 ㅇㅎ | ㅋㅇㅎㅋ | ㅎㅎㅂㅂ
      코로나19금융지원`),
  },
  ended: {
    marked: titles(
      '(품절) 콜라 | [종료/쿠팡] 콜라 | 품절) 콜라 | [쿠팡][마감] 콜라 | 종료 [iOS] 앱 | [Expired] Cable | (품절) [재입고] 콜라',
    ),
    unmarked: titles(
      '품절주의 | [품절주의] | 품절풀림 | (품절풀림) | 종료 임박 | [종료 임박] | 마감세일 | (6/19 종료) | (오늘 마감) | (품절/재입고)',
    ),
  },
};

describe.each(Object.entries(CASES))('the %s mark', (mark, { marked, unmarked }) => {
  it.each(marked)('is on "%s", composed or not', (title) => {
    expect(titleMarks(title)[mark]).toBe(true);
    expect(titleMarks(title.normalize('NFD'))[mark]).toBe(true);
  });

  it.each(unmarked)('is not on "%s"', (title) => {
    expect(titleMarks(title)).toEqual({ adult: false, spoiler: false, ended: false });
  });
});
