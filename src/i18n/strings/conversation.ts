import type { Strings } from '../catalogue';

export const conversation = {} as const satisfies Strings;
