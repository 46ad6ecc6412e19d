import type { Strings } from '../catalogue';

export const photo = {} as const satisfies Strings;
