import { z } from 'zod';

export const userBoardSchema = z.object({
  boardId: z.string(),
  position: z.int(),
  addedAt: z.string(),
  lastSeenPostId: z.string().nullable(),
});
export type UserBoard = z.infer<typeof userBoardSchema>;

/** Makes positions follow the order of the list, with no gaps. */
export function renumber(boards: readonly UserBoard[]): UserBoard[] {
  return boards.map((board, position) => ({ ...board, position }));
}
