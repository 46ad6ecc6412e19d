import type { Strings } from '../catalogue';

export const signIn = {} as const satisfies Strings;
