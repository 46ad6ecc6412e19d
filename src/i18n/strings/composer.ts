import type { Strings } from '../catalogue';

export const composer = {} as const satisfies Strings;
