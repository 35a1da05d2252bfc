import { enterKeywords } from '../keyword-entry';
import { BLANK_RULE, readForm, readThreshold, toForm, type RuleForm } from '../rule-form';

const FORTY = '각'.repeat(40);

test.each([
  ['SSD, ssd, ＳＳＤ', ['SSD']],
  ['하기스, 팸퍼스', ['하기스', '팸퍼스']],
  ['하기스，팸퍼스', ['하기스', '팸퍼스']],
  ['9,900원', ['9,900원']],
  ['1,299,000원', ['1,299,000원']],
  ['９，９００원', ['９，９００원']],
  ['9,900원,기저귀', ['9,900원', '기저귀']],
  ['5070,5080', ['5070', '5080']],
  ['16,32', ['16', '32']],
  ['ssd,990', ['ssd', '990']],
  ['에어팟 프로', ['에어팟 프로']],
  [' ,쌀,, ', ['쌀']],
  [FORTY.normalize('NFD'), [FORTY]],
])('%j becomes the keywords %j', (typed, keywords) => {
  expect(enterKeywords([], typed, 10)).toEqual({ keywords, refused: '', problem: null });
});

test.each([
  ['\u200B', 'keywordEmpty'],
  ['\u3164', 'keywordEmpty'],
  [`${FORTY}가`, 'keywordTooLong'],
  ['a\u0000b', 'keywordUnreadable'],
])('%j is refused as %s, and its neighbours are kept', (refused, problem) => {
  expect(enterKeywords(['a'], `b, ${refused}, c`, 10)).toEqual({
    keywords: ['a', 'b', 'c'],
    refused,
    problem,
  });
});

test('keywords beyond the limit stay in the field, while a repeat is no problem', () => {
  expect(enterKeywords(['a'], 'b, c, A, d', 2)).toEqual({
    keywords: ['a', 'b'],
    refused: 'c, d',
    problem: 'tooManyKeywords',
  });
});

test.each([
  ['1,000', 1000],
  ['３０', 30],
  [' 0 ', 0],
  ['', null],
  ['  ', null],
])('the minimum %j reads as %j', (typed, value) => {
  expect(readThreshold(typed)).toBe(value);
});

function problemsOf(typed: Partial<RuleForm>) {
  return readForm({ ...toForm(BLANK_RULE), ...typed }).problems;
}

test.each(['1e3', '-1', '1.5', '1,00', '0x10', '3 0', '100001', '9'.repeat(400)])(
  'the minimum %j is refused',
  (minUpvotes) => {
    expect(problemsOf({ minUpvotes })).toEqual({ minUpvotes: 'badThreshold' });
  },
);

test('a rule needs a condition and a source, and text that is not a chip yet is a condition', () => {
  expect(problemsOf({ excludeDraft: '중고', sourceBoardIds: [] })).toEqual({
    includeKeywords: 'noCondition',
    sourceBoardIds: 'noSource',
  });
  expect(problemsOf({ includeDraft: '기저귀' })).toEqual({});
  expect(problemsOf({ minComments: '0' })).toEqual({});
});

test('a source that has left the catalogue is dropped on opening, so that the rule can be saved', () => {
  expect(toForm({ ...BLANK_RULE, sourceBoardIds: ['gone-deals', 'clien-jirum'] }).sourceBoardIds).toEqual([
    'clien-jirum',
  ]);
});
