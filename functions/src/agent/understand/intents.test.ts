import { MONDAY_MORNING } from '../../../../bench/agent/rehearsal';
import { readText } from './readText';

const intentsIn = (text: string) =>
  readText(text, { asked: null, jobs: [] }, MONDAY_MORNING).intents;

it.each([
  ['I need a tow', 'does the warranty cover a tow'],
  ['el sayara shabbat feha nar', 'ahlan ya shabab, 3andi so2al'],
  ['SOS', 'is there an SOS button'],
  ['it caught fire', 'it caught fire years ago'],
  ['the throttle is stuck', 'the sunroof is stuck'],
  ['the AC cut out and the engine died', 'the AC died'],
  ['my Camry is overheating', 'my Camry is overheating, book it in for Wednesday'],
  ['my Camry broke down, book it in for Wednesday', 'my Camry rattles, book it in for Wednesday'],
  ['the tyre disintegrated', 'the tyre is worn'],
  ['الموتر ولعت فيه نار', 'لمبة المكينة ولعت'],
  ['في ريحة بترول قوية', 'في ريحة من المكيف'],
  ['صار علي حادث بالكامري', 'أبي أبيع الكامري، صار عليها حادث'],
  ['ابي احد يسوي لي اشتراك', 'كم اشتراك عقد الصيانة'],
  ['البطارية فضت وابي حل', 'بطارية الريموت فضت'],
  ['الموتر ما يتحرك ابي موعد', 'المكيف ما يشتغل ابي موعد'],
  ['المويه وصلت للكبوت', 'الماي يدخل من فتحة السقف وقت الغسيل'],
  ['كنت جاي ابيع السيارة وتعطلت في الطريق', 'سيارتي ما قد تعطلت ابي اقيمها'],
  ['I put diesel in my petrol car', 'I put a deposit on a diesel Hilux'],
  ['got a flat, can I book someone to come now', 'can someone come and value my car'],
  ['the Prado has been in an accident', 'has the used Prado been in an accident?'],
])('takes "%s" for an emergency, but not "%s"', (pressing, calm) => {
  expect(intentsIn(pressing)).toContain('emergency');
  expect(intentsIn(calm)).not.toContain('emergency');
});

it.each([
  ['I will talk to Yousef', 'I will talk to my wife'],
  ['call me today', 'call me Sam'],
  ['the accountant, please', 'I work as an accountant'],
  ['وين المدير', 'مديري نصحني فيكم'],
  ['I would like to go over the RX with somebody', 'somebody told me about the RX'],
  ['is anyone available right now?', 'will anyone be there at 9 on Saturday?'],
  ['an adviser, please', 'kindly advise the cost of the Hilux'],
])('takes "%s" for a request for a person, but not "%s"', (request, other) => {
  expect(intentsIn(request)).toContain('person');
  expect(intentsIn(other)).not.toContain('person');
});

it('reads Arabizi by the Arabic word tables', () => {
  expect(intentsIn('el sayara e7tara2et')).toContain('emergency');
});
