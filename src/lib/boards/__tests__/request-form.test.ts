import { communityRequestSchema } from '@kkachi/contract/community-request';

import { findRequestProblems, toRequest } from '../request-form';

it.each([
  [' knit.example/free ', 'https://knit.example/free'],
  ['knit.example:8443/free', 'https://knit.example:8443/free'],
  ['http://knit.example/list?id=자유', 'http://knit.example/list?id=자유'],
])('sends the address %j as %j', (boardAddress, sent) => {
  const typed = { siteName: ' 뜨개마을 ', boardAddress };
  expect(findRequestProblems(typed)).toEqual({});
  expect(communityRequestSchema.parse(toRequest(typed))).toEqual({
    siteName: '뜨개마을',
    boardAddress: sent,
  });
});

it.each(['knitting', 'the knit.example board', 'ftp://knit.example', 'mailto:sam@knit.example', 'https://'])(
  'refuses the address %j',
  (boardAddress) => {
    expect(findRequestProblems({ siteName: 'Knit', boardAddress })).toEqual({
      boardAddress: 'addressInvalid',
    });
  },
);

it('names what is missing or too long', () => {
  expect(findRequestProblems({ siteName: '\u3164', boardAddress: ' ' })).toEqual({
    siteName: 'nameMissing',
    boardAddress: 'addressMissing',
  });
  expect(findRequestProblems({ siteName: '가'.repeat(61), boardAddress: 'knit.example' })).toEqual({
    siteName: 'nameTooLong',
  });
});
