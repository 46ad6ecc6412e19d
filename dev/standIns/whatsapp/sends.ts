// Meta's rules for the body of a send, and what an accepted one shows on the customer's phone.
import { z } from 'zod';

import type { Choice } from '../../../domain/message';
import { blanksOf, fillTemplate } from '../../../domain/template';
import type { Bubble } from './chats';
import type { Files } from './files';
import { CODES, Refusal } from './refusal';
import { TEMPLATES } from './templates';

const MAX_TEMPLATE_LENGTH = 1024;

const upTo = (length: number): z.ZodString => z.string().regex(/\S/).max(length);

function areDistinct(choices: Choice[], field: keyof Choice): boolean {
  return new Set(choices.map((choice) => choice[field])).size === choices.length;
}

const buttonsSchema = z
  .array(
    z.strictObject({
      type: z.literal('reply'),
      reply: z.strictObject({ id: upTo(256), title: upTo(20) }),
    }),
  )
  .min(1)
  .max(3)
  .transform((buttons) => buttons.map(({ reply }) => reply))
  .refine((choices) => areDistinct(choices, 'id') && areDistinct(choices, 'title'));

const rowsSchema = z
  .array(z.strictObject({ id: upTo(200), title: upTo(24) }))
  .min(1)
  .max(10)
  .refine((choices) => areDistinct(choices, 'id'));

const question = z.strictObject({ body: z.strictObject({ text: upTo(1024) }) });

const interactiveSchema = z.discriminatedUnion('type', [
  question.extend({
    type: z.literal('button'),
    action: z.strictObject({ buttons: buttonsSchema }),
  }),
  question.extend({
    type: z.literal('list'),
    action: z.strictObject({
      button: upTo(20),
      sections: z.tuple([z.object({ rows: rowsSchema })]),
    }),
  }),
]);

const parameterSchema = z.strictObject({
  type: z.literal('text'),
  text: z.string().min(1),
  parameter_name: z.string().optional(),
});

const templateSchema = z.strictObject({
  name: z.string(),
  language: z.object({ code: z.string() }),
  components: z
    .array(z.strictObject({ type: z.literal('body'), parameters: z.array(parameterSchema) }))
    .default([]),
});

const envelope = z.strictObject({
  messaging_product: z.literal('whatsapp'),
  recipient_type: z.literal('individual').optional(),
  to: z
    .string()
    .regex(/^\+?\d{5,20}$/)
    .optional(),
  recipient: z
    .string()
    .regex(/^[A-Z]{2}\.(ENT\.)?[A-Za-z\d]{1,128}$/)
    .optional(),
  biz_opaque_callback_data: z.string().max(512).optional(),
});

export const sendSchema = z
  .discriminatedUnion('type', [
    envelope.extend({
      type: z.literal('text'),
      text: z.strictObject({ body: upTo(4096), preview_url: z.boolean().optional() }),
    }),
    envelope.extend({
      type: z.literal('image'),
      image: z.strictObject({ id: z.string(), caption: upTo(1024).optional() }),
    }),
    envelope.extend({ type: z.literal('interactive'), interactive: interactiveSchema }),
    envelope.extend({ type: z.literal('template'), template: templateSchema }),
  ])
  .refine(({ to, recipient }) => to ?? recipient, 'Give `to` or `recipient`.');

export function appearanceOf(
  send: z.infer<typeof sendSchema>,
  files: Files,
): Pick<Bubble, 'kind' | 'text' | 'mediaId' | 'choices'> {
  switch (send.type) {
    case 'text':
      return { kind: 'text', text: send.text.body };
    case 'image':
      if (!files.get(send.image.id)) throw new Refusal(CODES.unknownMedia, 'Unknown media id.');
      return { kind: 'image', text: send.image.caption ?? '', mediaId: send.image.id };
    case 'template':
      return { kind: 'template', text: textOfTemplate(send.template) };
    case 'interactive': {
      const { type, body, action } = send.interactive;
      return type === 'button'
        ? { kind: 'buttons', text: body.text, choices: action.buttons }
        : { kind: 'list', text: body.text, choices: action.sections[0].rows };
    }
  }
}

function textOfTemplate({ name, language, components }: z.infer<typeof templateSchema>): string {
  const template = TEMPLATES.find(
    (held) => held.name === name && held.languageCode === language.code,
  );
  if (template?.status !== 'approved') {
    throw new Refusal(CODES.templateMissing, 'No approved template has this name and language.');
  }
  const parameters = components.flatMap((component) => component.parameters);
  const blanks = blanksOf(template.body);
  if (parameters.length !== blanks.length) {
    throw new Refusal(CODES.templateValueCount, `The template takes ${blanks.length} values.`);
  }
  if (parameters.some(({ text }) => /[\n\t]| {5}/.test(text))) {
    throw new Refusal(CODES.templateValueFormat, 'A value has a line break, a tab or five spaces.');
  }
  const values = Object.fromEntries(
    parameters.map(({ parameter_name, text }, index) => [parameter_name ?? index + 1, text]),
  );
  if (!blanks.every((blank) => blank in values)) {
    throw new Refusal(CODES.invalidParameter, 'A parameter name is missing or wrong.');
  }
  const text = fillTemplate(template.body, values);
  if (text.length > MAX_TEMPLATE_LENGTH) {
    throw new Refusal(CODES.templateTooLong, 'The filled template is too long.');
  }
  return text;
}
