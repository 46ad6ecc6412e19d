import type { Strings } from '../catalogue';

export const search = {} as const satisfies Strings;
