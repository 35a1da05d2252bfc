import { z } from 'zod';

export const bookmarkSchema = z.object({
  postId: z.string(),
  boardId: z.string(),
  title: z.string(),
  url: z.string(),
  savedAt: z.string(),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;
