import type { Strings } from '../catalogue';

export const outcome = {} as const satisfies Strings;
