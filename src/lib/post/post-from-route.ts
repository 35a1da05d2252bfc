import { findBoard } from '@kkachi/contract/catalogue';
import { storableText, webAddressSchema } from '@kkachi/contract/text';
import { MESSAGE_LIMITS } from '@page-script/message-limits';
import { z } from 'zod';

import { siteAt } from './addresses';
import { linkToPage, type PostLink } from './post-link';

const addressSchema = z.object({ url: webAddressSchema });
const postSchema = addressSchema.extend({ postId: z.string(), boardId: z.string(), title: z.string() });

const shortText = storableText(MESSAGE_LIMITS.titleLength);
const linkedPostSchema = postSchema.extend({ postId: shortText, title: shortText });

/** The post that a route names. Anyone can write a link, so one may name only a catalogue site's page. */
export function postFromRoute(params: unknown, wasOpenedInApp: (url: string) => boolean): PostLink | null {
  const url = addressSchema.safeParse(params).data?.url;
  if (url === undefined) return null;
  if (wasOpenedInApp(url)) return postSchema.safeParse(params).data ?? linkToPage(url);

  const site = siteAt(url);
  if (!site) return null;
  const post = linkedPostSchema.safeParse(params).data;
  const isOfThatSite = post?.postId.startsWith(`${site.id}:`) && findBoard(post.boardId)?.siteId === site.id;
  return post && isOfThatSite ? post : linkToPage(url);
}
