// Each limit on one field of a request, at the limit and just over it.
import { DUNE_MOTORS } from '../../../dev/demo/duneMotors';
import * as inputs from '../../../domain/admin/inputs';
import { adminRequestSchema } from '../../../domain/admin/requests';
import { agentFactsSchema, tenantSchema } from '../../../domain/company';
import { idSchema } from '../../../domain/fields';
import { exceptionSchema, hoursSchema } from '../../../domain/hours';
import { leadFieldsSchema, valuationFieldsSchema } from '../../../domain/outcome';
import { searchSchema } from '../../../domain/search';
import { emailSchema } from '../../../domain/signIn';
import { templateValueSchema } from '../../../domain/template';
import { aNewPerson } from '../../support/administrator';

const number = (value: number) => value;
const text = (length: number) => 'a'.repeat(length);
const inBoth = (length: number) => ({ en: text(length), ar: text(length) });
const listOf = (item: unknown) => (length: number) => Array(length).fill(item);
const batchOf = (action: string, field: string, item: unknown) => (length: number) => ({
  action,
  [field]: listOf(item)(length),
});

const SHIFT = { opens: '09:00', closes: '10:00' };
const HOLIDAY = { name: 'Holiday', from: '2027-01-01', to: '2027-01-01', shifts: [] };
const location = inputs.locationDetailsSchema.shape;
const valuation = valuationFieldsSchema.shape;

it.each([
  ['an id', 128, idSchema, text],
  ['an email address', 254, emailSchema, (length) => '@dune.example'.padStart(length, 'a')],
  ['a search', 100, searchSchema.shape.text, text],
  ["a template's value", 200, templateValueSchema, text],
  ["an outcome's text", 120, leadFieldsSchema.shape.model, text],
  ["a car's year", 2100, valuation.year, number],
  ["a car's mileage", 2_000_000, valuation.mileage, number],
  ["a valuation's list of photos", 20, valuation.photos, listOf('/media/a/b/c')],
  ["a person's name", 80, inputs.newPersonSchema.shape.displayName, text],
  ["a label's name", 24, inputs.labelDetailsSchema.shape.name, text],
  ['any other name', 60, location.name, text],
  ['a street address', 300, location.address, inBoth],
  ['a service slot', 240, location.serviceSlotMinutes, number],
  ["a workshop's capacity", 100, location.serviceCapacity, number],
  ['a reply target', 480, location.replyTargetMinutes, number],
  ['the quiet time before reactivation', 365, inputs.reactivationSchema.shape.quietDays, number],
  ["the agent's question", 200, inputs.answerSchema.shape.question, inBoth],
  ["the agent's answer", 700, inputs.answerSchema.shape.answer, inBoth],
  ['a saved reply', 4096, inputs.replyDetailsSchema.shape.body, inBoth],
  ['an access token', 2048, inputs.whatsappConnectionSchema.shape.accessToken, text],
  ["a day's list of shifts", 4, exceptionSchema.shape.shifts, listOf(SHIFT)],
  ['the list of exceptions', 50, hoursSchema.shape.exceptions, listOf(HOLIDAY)],
  ['the list of allowed sites', 50, tenantSchema.shape.allowedSites, listOf('https://a.example')],
  [
    'the list of answers',
    100,
    agentFactsSchema.shape.answers,
    listOf(DUNE_MOTORS.facts.answers[0]),
  ],
  ['a batch of people', 20, adminRequestSchema, batchOf('importPeople', 'people', aNewPerson())],
  [
    'a check of addresses',
    100,
    adminRequestSchema,
    batchOf('checkAddresses', 'emails', 'a@b.example'),
  ],
])('%s stops at %i', (_what, limit, schema, ofSize) => {
  expect(schema.safeParse(ofSize(limit)).success).toBe(true);
  expect(schema.safeParse(ofSize(limit + 1)).success).toBe(false);
});
