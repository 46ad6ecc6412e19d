import { rehearse } from '../../../../bench/agent/rehearsal';
import { aLocation, aTenant } from '../../../../test/support/builders';

it.each([
  ['company', 'Good evening, is this Dune Motors?', {}],
  ['agent', 'مرحبا فزعة', { tenant: aTenant({ agentNameArabic: 'فزعة' }) }],
  [
    'location',
    'When does the Accident Centre open?',
    { location: aLocation({ name: 'Accident Centre' }) },
  ],
])('takes no alarm from the name of the %s', async (_whose, text, stage) => {
  expect((await rehearse(stage).write(text)).handover).toBeNull();
});

it('does not give the customer the name of the agent whom they thank', async () => {
  const { dialogue } = await rehearse().write('Thanks Noor, I want to buy a Camry');

  expect(dialogue.details.name).toBeNull();
});

it('lets a customer share the agent’s name', async () => {
  const { dialogue } = await rehearse().write('I’m Noor, I want to buy a Camry');

  expect(dialogue.details.name).toBe('Noor');
});
