// Finds the names of the company, its location and its agent. They say nothing of what a customer
// wants: "Dune Motors" is neither a place to be stuck in nor a part of a car.
import { wasAsked, type Expectation, type Setting } from '../dialogue';
import { isIntroduced } from './names';
import { findPhrases, tableOf, type Span } from './phrases';
import type { Word } from './words';

export function findOwnNames(
  words: Word[],
  expectation: Expectation,
  { tenant, location }: Setting,
): Span[] {
  const mentionsOf = (...names: string[]): Span[] =>
    findPhrases(tableOf(names.map((name) => [name, null])), words);
  // A customer may share the agent's name.
  const isCustomers = (mention: Span): boolean =>
    wasAsked(expectation, 'name') || isIntroduced(words, mention);

  const agent = mentionsOf(tenant.agentName, tenant.agentNameArabic ?? '');
  return [
    ...mentionsOf(tenant.name, location.name),
    ...agent.filter((mention) => !isCustomers(mention)),
  ];
}
