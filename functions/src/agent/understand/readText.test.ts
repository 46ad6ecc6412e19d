import { MONDAY_MORNING } from '../../../../bench/agent/rehearsal';
import type { Expectation } from '../dialogue';
import { readText } from './readText';

const read = (text: string, expectation: Partial<Expectation> = {}) =>
  readText(text, { asked: null, jobs: [], ...expectation }, MONDAY_MORNING);

describe('days, read on Monday 11 January', () => {
  it.each([
    ['باجر', '2027-01-12'],
    ['bokra', '2027-01-12'],
    ['بعد بكرة', '2027-01-13'],
    ['يوم الحد', '2027-01-17'],
    ['Monday', '2027-01-18'],
    ['Tuesday next week', '2027-01-19'],
    ['بعد ثلاث أيام', '2027-01-14'],
    ['2/3', '2027-03-02'],
    ['Jan 20', '2027-01-20'],
    ['٢٠ كانون الثاني', '2027-01-20'],
    ['on the 5th', '2027-02-05'],
    ['Sunday, not tomorrow', '2027-01-17'],
  ])('reads "%s" as %s', (text, date) => {
    expect(read(text).stated.date).toBe(date);
  });

  it('does not take the Arabic for Nissan to be April', () => {
    expect(read('عندي 2 نيسان').stated.date).toBeUndefined();
  });
});

describe('times', () => {
  it.each([
    ['٤ العصر', '16:00'],
    ['الساعة عشر ونص', '10:30'],
    ['الساعة ٥ إلا ربع', '16:45'],
    ['٨ بالليل', '20:00'],
    ['at 3', '15:00'],
    ['can you do 5 tomorrow', '17:00'],
    ['9.30 a.m.', '09:30'],
    ['half past two', '14:30'],
    ['18:00', '18:00'],
  ])('reads "%s" as %s', (text, time) => {
    expect(read(text).stated.time).toBe(time);
  });

  it('finds no time in the evening greeting', () => {
    expect(read('مساء الخير').stated).toEqual({});
  });

  it('reads a bare number as a time once a time was asked for', () => {
    expect(read('4', { asked: 'slot', jobs: ['appointment'] }).stated.time).toBe('16:00');
  });
});

describe('figures', () => {
  it.each([
    ['85k km', { mileage: 85_000 }],
    ['ماشية ٨٥ ألف', { mileage: 85_000 }],
    ['الممشى 85', { mileage: 85_000 }],
    ['50,000 miles', { mileage: 80_467 }],
    ['ميزانيتي مية وخمسين ألف', { budget: 150_000 }],
    ['AED 1.2m', { budget: 1_200_000 }],
    ['موديل 19', { year: 2019 }],
    ['2019 eighty five thousand', { year: 2019, amount: 85_000 }],
  ])('reads "%s" as %j', (text, figures) => {
    expect(read(text).stated).toEqual(figures);
  });

  it.each(['Lexus LX 600', '050 123 4567', '$50,000'])('takes no amount from "%s"', (text) => {
    expect(read(text).stated).toEqual({});
  });
});

describe('cars', () => {
  it.each([
    ['للباترول', 'Nissan', 'Patrol'],
    ['الـPrado', 'Toyota', 'Prado'],
    ['land crusier', 'Toyota', 'Land Cruiser'],
    ['mazda 6', 'Mazda', '6'],
    ['بي ام', 'BMW', null],
    ['مو باترول، التيما', 'Nissan', 'Altima'],
  ])('reads "%s" as %s %s', (text, make, model) => {
    expect(read(text).cars).toMatchObject([{ make, model }]);
  });

  it('finds no car in an everyday word', () => {
    expect(read('I live in the city').cars).toEqual([]);
  });

  it('takes an unlisted car as typed when it comes with a year', () => {
    expect(read('lada niva 2012', { asked: 'ownCar' }).cars).toMatchObject([
      { make: 'Lada', model: 'Niva' },
    ]);
  });

  it('tells the car to trade in from the one to buy', () => {
    expect(read('trade in my Camry for a new Patrol').cars).toMatchObject([
      { model: 'Camry', whose: 'own' },
      { model: 'Patrol', whose: 'wanted' },
    ]);
  });
});

describe('names', () => {
  it.each([
    ['my name is lena berg and I want a Camry', 'Lena Berg'],
    ['معك علي المري', 'علي المري'],
    ['I’m Gareth', 'Gareth'],
    ['Camry, 110k. Regards, Fatima', 'Fatima'],
    ['أبو خالد معك، أبغى برادو', 'أبو خالد'],
    ['I want a Patrol. Abu Dhabi', undefined],
    ['I’m interested', undefined],
    ['أنا مستعجل', undefined],
  ])('reads "%s" as %s', (text, name) => {
    expect(read(text).stated.name).toBe(name);
  });
});

describe('intents', () => {
  it.each([
    ['3ayez a7gez seyana', 'service'],
    ['bade e7ke ma3 mwazzaf', 'person'],
    ['العربية مبتدورش', 'emergency'],
    ['the steering feels very heavy', 'service'],
    ['had an accidnet', 'emergency'],
    ['مفيش خصم؟', 'discount'],
    ['مافي تقسيط؟', 'finance'],
  ])('reads "%s" as %s', (text, intent) => {
    expect(read(text).intents).toContain(intent);
  });

  it.each([
    ['never had an accident', 'emergency'],
    ['ما فيها حوادث', 'emergency'],
    ['أبي يوم الأحد', 'person'],
    ['I need someone to check the brakes', 'person'],
    ['ما أبي أقساط', 'finance'],
  ])('does not read "%s" as %s', (text, intent) => {
    expect(read(text).intents).not.toContain(intent);
  });
});
