import type { Strings } from '../catalogue';

export const settings = {} as const satisfies Strings;
