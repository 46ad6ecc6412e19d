import type { Strings } from '../catalogue';

export const status = {} as const satisfies Strings;
