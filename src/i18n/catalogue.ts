export type { Strings } from '../../domain/strings/catalogue';
