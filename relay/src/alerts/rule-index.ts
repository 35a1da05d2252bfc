// An index over the match formula of the contract, which a property test holds equal to it.
//
// A rule is filed under one anchor for each include keyword: the start of the keyword's longest word.
// A title that holds the keyword holds the anchor inside one of its own words, so looking up the short
// substrings of those words, a hundred or so, finds every rule that can match.
import { foldRule } from '@kkachi/contract/match';
import type { RuleBody } from '@kkachi/contract/rule';
import { sql, type Column, type SQL } from 'drizzle-orm';

import { ruleTerms } from '../db/schema';

export type RuleTerm = typeof ruleTerms.$inferSelect;

/** All that the formula reads of a listing. */
export interface JudgedListing {
  boardKey: number;
  foldedTitle: string;
  upvotes: number;
  comments: number;
  adult: boolean;
}

/** In code points. */
const ANCHOR_LENGTH = 12;

/** Every title holds it, so rules without keywords are filed here. */
const EMPTY_ANCHOR = '';

/** The lowest integer, not 0: some sites subtract downvotes. */
const NO_MINIMUM = -(2 ** 31);

function anchorOf(keyword: string): string {
  const words = keyword.split(' ').map((word) => Array.from(word));
  const longest = words.reduce((best, word) => (word.length > best.length ? word : best));
  return longest.slice(0, ANCHOR_LENGTH).join('');
}

function toLikePattern(keyword: string): string {
  return `%${keyword.replace(/[\\%_]/g, '\\$&')}%`;
}

export function termsOf(
  rule: RuleBody,
  keys: Pick<RuleTerm, 'ruleKey' | 'deviceKey' | 'boardKeys'>,
): RuleTerm[] {
  const { include, exclude } = foldRule(rule);
  const keywords = include.length > 0 ? include.map(({ folded }) => folded) : [EMPTY_ANCHOR];
  return keywords.map((keyword) => {
    const anchor = anchorOf(keyword);
    return {
      ...keys,
      anchor,
      phrase: keyword === anchor ? null : keyword,
      excludePatterns: exclude.length > 0 ? exclude.map(({ folded }) => toLikePattern(folded)) : null,
      minUpvotes: rule.minUpvotes ?? NO_MINIMUM,
      minComments: rule.minComments ?? NO_MINIMUM,
      adultFilter: rule.adultFilter,
    };
  });
}

export function anchorsIn(foldedTitle: string): string[] {
  const anchors = new Set([EMPTY_ANCHOR]);
  for (const word of foldedTitle.split(' ')) {
    const characters = Array.from(word);
    for (let start = 0; start < characters.length; start++) {
      let anchor = '';
      for (const character of characters.slice(start, start + ANCHOR_LENGTH))
        anchors.add((anchor += character));
    }
  }
  return [...anchors];
}

/** The rest of the formula, for a term whose anchor is in the title. Takes a listing or the table of them. */
export function termAccepts(listing: JudgedListing | Record<keyof JudgedListing, Column>): SQL {
  return sql`
    ${ruleTerms.minUpvotes} <= ${listing.upvotes}
    and ${ruleTerms.minComments} <= ${listing.comments}
    and not (${ruleTerms.adultFilter} and ${listing.adult})
    and ${listing.boardKey} = any(${ruleTerms.boardKeys})
    and (${ruleTerms.phrase} is null or strpos(${listing.foldedTitle}, ${ruleTerms.phrase}) > 0)
    and (${listing.foldedTitle} like any(${ruleTerms.excludePatterns})) is not true`;
}
