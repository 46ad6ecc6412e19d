import { fillTemplate } from '../../../domain/template';
import { leadValues } from './leadValues';

it.each([
  ['Hello {{1}}, about the {{2}}', 'Hello Nadia, about the Patrol'],
  ['The {{2}} is here, {{1}}', 'The Patrol is here, Nadia'],
  ['The {{model_name}} is here, {{first_name}}', 'The Patrol is here, Nadia'],
  ['The {{car}} is here', 'The Patrol is here'],
  ['Hello {{who}}, about the {{what}}', 'Hello Nadia, about the Patrol'],
])('fills "%s"', (body, filled) => {
  expect(fillTemplate(body, leadValues(body, { name: 'Nadia', model: 'Patrol' }))).toBe(filled);
});
