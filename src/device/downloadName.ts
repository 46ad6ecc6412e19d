// The name under which a customer's file is saved. Phones pick a player by its extension.
import type { Attachment } from '../../domain/message';
import { withoutDirectionMarks } from '../../domain/text';

/** For the types whose extension is not simply the part after the slash. */
const EXTENSIONS: Record<string, string> = {
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
  'video/3gpp': '3gp',
  'text/plain': 'txt',
};

/** A file name holds 255 bytes, and a character can take four. */
const MOST_CHARACTERS = 50;

export function downloadName({ kind, mimeType, fileName }: Attachment): string {
  const [type = '', subtype = 'bin'] = /^\w+\/(\w{1,8})/.exec(mimeType) ?? [];
  const given = withoutDirectionMarks(fileName ?? '');
  const [, stem = given, extension = EXTENSIONS[type] ?? subtype] =
    /^(.*)\.(\w{1,5})$/.exec(given) ?? [];
  // The customer chose the name, so it must not be able to point at another folder.
  const safeStem = Array.from(stem.replace(/[\s/\\.:%?#*"<>|]+/g, ' '))
    .slice(0, MOST_CHARACTERS)
    .join('')
    .trim();
  return `${safeStem || kind}.${extension}`;
}
