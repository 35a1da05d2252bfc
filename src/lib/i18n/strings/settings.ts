import type { Translation } from '../translation';

export const en = {} as const;

export const ko: Translation<typeof en> = {};
