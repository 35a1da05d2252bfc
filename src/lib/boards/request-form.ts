import { communityRequestSchema, type CommunityRequest } from '@kkachi/contract/community-request';
import { LIMITS } from '@kkachi/contract/limits';

export type RequestProblem = 'nameMissing' | 'nameTooLong' | 'addressMissing' | 'addressInvalid';

const HAS_SCHEME = /^[a-z][a-z\d+-]*:/i;
// Without a dot, any one word would pass for an address.
const NAMES_A_SITE = /^https?:\/\/[^\s./?#]+\.[^\s./?#]\S*$/i;

/** The form as the relay takes it. Few people type the `https://`. */
export function toRequest({ siteName, boardAddress }: CommunityRequest): CommunityRequest {
  const address = boardAddress.trim();
  return {
    siteName: siteName.trim(),
    boardAddress: HAS_SCHEME.test(address) ? address : `https://${address}`,
  };
}

export function findRequestProblems(
  typed: CommunityRequest,
): Partial<Record<keyof CommunityRequest, RequestProblem>> {
  const { siteName, boardAddress } = toRequest(typed);
  const { shape } = communityRequestSchema;
  const isNameValid = shape.siteName.safeParse(siteName).success;
  const isAddressValid =
    shape.boardAddress.safeParse(boardAddress).success && NAMES_A_SITE.test(boardAddress);
  return {
    ...(!isNameValid && {
      siteName: siteName.length > LIMITS.siteNameLength ? 'nameTooLong' : 'nameMissing',
    }),
    ...(!isAddressValid && { boardAddress: typed.boardAddress.trim() ? 'addressInvalid' : 'addressMissing' }),
  };
}
