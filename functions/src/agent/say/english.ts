// All that the agent says in English. arabic.ts has the same shape.
import type { HandoverReason } from '../../../../domain/conversation';
import type { SERVICE_TYPES } from '../../../../domain/outcome';
import type { Remark } from '../decide/decision';
import type { Job, Question } from '../dialogue';

export const ENGLISH = {
  intro: {
    new: (agent: string, company: string): string =>
      `Hello, I’m ${agent}, the automated assistant at ${company}.`,
    back: (agent: string, company: string): string =>
      `This is ${agent}, the automated assistant at ${company}, with you now.`,
  },
  isBot: (agent: string): string =>
    `I’m ${agent}, an automated assistant, not a person. I can bring in a colleague whenever you like.`,

  remarks: {
    notUnderstood: 'Sorry, I didn’t catch that.',
    notInFacts: 'I don’t have that information.',
    notListed: 'That one isn’t among our listed models, but the sales team can advise you.',
    teamValues: 'Our team can give you a figure once I have the car’s details.',
    teamAdvises: 'Our sales team can help you choose.',
    noWorkshop: 'I can’t book a service at this branch.',
    noRoom: 'I can’t find a free workshop slot in the weeks from that day.',
    dayUnavailable: 'We have no slots on that day.',
    timeUnavailable: 'That time isn’t available.',
    slotLost: 'Sorry, that time is no longer free, so nothing is booked yet.',
    photoReceived: 'Thanks for the photo.',
    badPhone: 'That doesn’t look like a full phone number.',
    dropped: 'No problem, I’ve dropped that request.',
    noted: 'Thanks, noted.',
    anyTime: 'All right. Write any time if you need something.',
    noHurry: 'Take your time. We can go on from here whenever you’re ready.',
    oneKindOfWork:
      'A booking lists one kind of work, so please tell the workshop about the rest when you come.',
    alreadyStored: 'That’s already confirmed.',
    cannotAmend: 'Your request is already with the team, so I can’t change it myself.',
    welcome: 'You’re welcome. Write any time if you need something.',
    optedIn: 'Thank you. Send STOP at any time to end those messages.',
    optedOut:
      'Understood. We won’t send you follow-ups or offers. You can still write to us any time.',
  } satisfies Record<Remark, string>,

  questions: {
    wantedCar: 'Which model are you interested in?',
    name: 'May I have your name?',
    ownCar: 'What car is it? Tell me the make, model and year.',
    serviceType: 'What does the car need?',
    day: 'Which day suits you? Pick one, or type a day and time.',
    photos: 'Please send a few photos of the car, or skip this step.',
    phone: 'What phone number can the team reach you on?',
    change: 'What would you like to change?',
    menu: 'How can I help?',
    purpose: 'What would you like to do about this car?',
    nextStep: 'Would you like an offer from our sales team, or a test drive?',
    askTeam: 'Shall I pass this to a colleague?',
    optOut: 'Would you like us to stop sending you follow-ups and offers?',
  } satisfies Partial<Record<Question, string>>,
  askModelOf: (make: string): string => `Which ${make} model is it?`,
  askYearOf: (car: string): string => `What year is your ${car}?`,
  askMileageOf: (car: string): string => `How many kilometres has your ${car} done?`,
  askBudget: (currency: string): string => `Roughly what is your budget, in ${currency}?`,
  askSlot: (day: string): string => `These times are free on ${day}. Which suits you?`,
  askConsent: (company: string): string =>
    `May ${company} send you follow-ups and offers here on WhatsApp?`,
  askResume: {
    lead: 'Would you like to go on with your request for a new car?',
    appointment: 'Would you like to go on with booking the service?',
    valuation: 'Would you like to go on with the valuation of your car?',
  } satisfies Record<Job, string>,
  askConfirm: {
    lead: 'Shall I send this to our sales team?',
    appointment: 'Shall I book this?',
    valuation: 'Shall I send this for valuation?',
  } satisfies Record<Job, string>,

  labels: {
    name: 'Name',
    interest: 'Request',
    model: 'Model',
    budget: 'Budget',
    car: 'Car',
    serviceType: 'Work',
    startsAt: 'When',
    mileage: 'Mileage',
    photos: 'Photos',
  },
  interests: { purchase: 'Buying a car', test_drive: 'Test drive' },
  serviceTypes: {
    routine: 'Routine service',
    oil_change: 'Oil change',
    brakes: 'Brakes',
    tyres: 'Tyres',
    battery: 'Battery',
    air_conditioning: 'Air conditioning',
    inspection: 'Inspection',
    bodywork: 'Body and paint',
    repair: 'Repair',
  } satisfies Record<(typeof SERVICE_TYPES)[number], string>,

  booked: (when: string): string => `You’re booked for ${when}. See you then!`,
  bookedEarlier: (when: string): string => `We booked you in for ${when}.`,
  stored: {
    purchase: 'Done. Our sales team has your request and will contact you.',
    test_drive: 'Done. Our sales team will contact you to agree a time for the test drive.',
    valuation: 'Done. Our team will look at the details and contact you with a valuation.',
  },

  handoverOpeners: {
    emergency:
      'I’m sorry to hear that. If anyone is hurt or in danger, call the emergency services first.',
    complaint: 'I’m sorry about this.',
    discount: 'Only our sales team can discuss the price.',
    finance: 'Our team handles finance terms.',
    change_appointment: 'Our team handles changes to a booking. It stands until they confirm.',
    unreadable: 'I can’t open this kind of message myself.',
    not_understood: 'Sorry, I still haven’t understood.',
    agent_failed: 'Sorry, I can’t answer right now.',
  } satisfies Partial<Record<HandoverReason, string>>,
  handedOver: 'I’ve passed your chat to our team, and a colleague will reply here.',
  handedOverUrgently:
    'I’ve passed your chat to our team as urgent, and a colleague will reply here.',
  leaveNumber: 'Leave your phone number, so that we can reach you if you close this page.',

  openUntil: (time: string): string => `We’re open now until ${time}.`,
  closedUntil: (when: string): string => `We’re closed now and open again on ${when}.`,
  hoursTitle: 'Our opening hours:',
  openOn: (day: string, shifts: string): string => `On ${day} we’re open ${shifts}.`,
  closedOn: (day: string): string => `We’re closed on ${day}.`,
  opensAgain: (when: string): string => `We open again on ${when}.`,
  closed: 'closed',
  address: (address: string): string => `Our address: ${address}`,
  priceFrom: (car: string, price: string): string => `${car}: from ${price}`,
  noPrice: (car: string): string => `${car}: price from our sales team`,
  notOurs: (car: string): string => `${car} isn’t among our listed models.`,
  rangeTitle: 'Our models:',
  priceTitle: 'From our price list:',
  stockNote: 'The sales team can confirm what is in stock.',

  range: (from: string, to: string): string => `${from} to ${to}`,
  dayAndTime: (day: string, time: string): string => `${day} at ${time}`,
  and: ' and ',
  comma: ', ',
  kilometres: 'km',
  /** What follows a time of day, each from its hour on. */
  clockSuffixes: [
    { fromHour: 0, text: 'am' },
    { fromHour: 12, text: 'pm' },
  ],

  buttons: {
    purchase: 'Buy a car',
    offer: 'Get an offer',
    testDrive: 'Test drive',
    service: 'Book a service',
    valuation: 'Value my car',
    models: 'Models and prices',
    hours: 'Opening hours',
    address: 'Our address',
    emergency: 'Accident, breakdown',
    person: 'Talk to a person',
    confirm: 'Yes, confirm',
    change: 'Change something',
    cancel: 'Cancel the request',
    anotherDay: 'Another day',
    anotherTime: 'Another time',
    skip: 'Skip',
    yes: 'Yes, please',
    no: 'No, thanks',
  },
};

export type Texts = typeof ENGLISH;
