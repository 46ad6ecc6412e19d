import { blanksOf, templateValueSchema } from '../../../domain/template';

type Fact = 'name' | 'model';

/** A translation may put the model first, so a blank's number or name counts before its place. */
function factFor(blank: string, place: number): Fact {
  const words = blank.split('_');
  if (words.some((word) => ['2', 'model', 'car', 'vehicle'].includes(word))) return 'model';
  if (words.some((word) => ['1', 'name', 'customer'].includes(word))) return 'name';
  return place === 0 ? 'name' : 'model';
}

/** Fills a template's blanks with a lead's name and model. */
export function leadValues(body: string, lead: Record<Fact, string>): Record<string, string> {
  return Object.fromEntries(
    blanksOf(body).map((blank, place) => [
      blank,
      templateValueSchema.parse(lead[factFor(blank, place)]),
    ]),
  );
}
