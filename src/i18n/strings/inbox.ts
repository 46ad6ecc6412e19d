import type { Strings } from '../catalogue';

export const inbox = {} as const satisfies Strings;
