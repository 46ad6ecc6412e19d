// Models, answers and exceptions are stored in lists, without ids. Each is known by what no two
// entries may share.
import type { CarModel } from '../company';
import type { Exception } from '../hours';
import { foldText } from '../text';
import type { Answer } from './inputs';

export function modelKey({ make, name }: CarModel): string {
  return foldText(`${make} ${name}`);
}

export function answerKey({ question }: Answer): string {
  return foldText(question.en);
}

export function exceptionKey({ from, to }: Exception): string {
  return `${from}/${to}`;
}
