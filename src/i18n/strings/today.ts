import type { Strings } from '../catalogue';

export const today = {} as const satisfies Strings;
