// Days and times as people say them.

/** Each key is the English that the date parser is given. */
export const DAY_WORDS = {
  today: `today, tonight, this morning, this afternoon, this evening, elyom, alyoum, lyom,
    enaharda,
    اليوم, النهارده, انهارده, النهاردا, الليله`,
  tomorrow: `tomorrow, tmrw, tmr, tomoro, 2moro, tmrow, bokra, bukra, bokrah, bacher, bachir,
    baker,
    باجر, باكر, باچر, بكره, بكرا, بكرى, غدا, الغد`,
  'in 2 days': `day after tomorrow, after tomorrow, ba3d bokra, ba3d bukra, day after,
    day after tmrw,
    بعد باجر, بعد باكر, عقب باجر, عقب باكر, بعد بكره, بعد بكرا, بعد غد, ورا باجر, بعد يومين,
    عقب يومين, بعد الغد`,
  'in 7 days': 'in a week, after a week, بعد اسبوع, عقب اسبوع, كمان اسبوع',
  'in 14 days': 'in a fortnight, بعد اسبوعين, عقب اسبوعين, كمان اسبوعين',
  sunday: 'sunday, sun, el7ad, el a7ad, الاحد, يوم الحد, الحد الجاي, يوم احد',
  monday: 'monday, mon, el etnen, الاثنين, الاتنين, التنين, يوم اثنين',
  tuesday: 'tuesday, tue, tues, el talat, الثلاثاء, الثلاثا, التلات, التلاتا, الثلوث, ثلاثاء',
  wednesday: 'wednesday, wed, el arba3, الاربعاء, الاربعا, الاربع, الربوع, اربعاء',
  thursday: 'thursday, thu, thur, thurs, el khamis, الخميس',
  friday: 'friday, fri, el gom3a, el jum3a, الجمعه',
  saturday: 'saturday, sat, weekend, el sabt, السبت, سبت, الويكند, نهايه الاسبوع',
};

/** The Levantine name for April is left out, as it is also how Nissan is spelled. */
export const MONTH_WORDS = {
  january: 'january, jan, يناير, كانون الثاني',
  february: 'february, feb, فبراير, شباط',
  march: 'march, mar, مارس, اذار',
  april: 'april, apr, ابريل',
  may: 'may, مايو, ايار',
  june: 'june, jun, يونيو, حزيران',
  july: 'july, jul, يوليو, تموز',
  august: 'august, aug, اغسطس',
  september: 'september, sep, sept, سبتمبر, ايلول',
  october: 'october, oct, اكتوبر, تشرين الاول',
  november: 'november, nov, نوفمبر, تشرين الثاني',
  december: 'december, dec, ديسمبر, كانون الاول',
};

/** The parts of "in three days". */
export const SPAN_WORDS = {
  in: 'in, after, بعد, عقب, كمان',
  days: 'days, ايام',
  weeks: 'weeks, اسابيع',
};

export const DATE_MARKS = {
  nextWeek: `next week,
    الاسبوع الجاي, الاسبوع الياي, الاسبوع القادم, الاسبوع المقبل, الاسبوع اللي جاي`,
  nextMonth: 'next month, الشهر الجاي, الشهر الياي, الشهر القادم, الشهر المقبل',
  beforeDayOfMonth: 'on the, تاريخ, يوم',
  afterDayOfMonth: 'st, nd, rd, th',
};

export const DAY_PART_WORDS = {
  earliest: `asap, earliest, soonest, as soon as possible, first available, next available, now,
    any time, anytime, any day, whenever,
    اقرب وقت, اقرب موعد, اسرع وقت, اول موعد, اي وقت, اي يوم, الحين, هلا الوقت, دلوقتي`,
  morning: 'morning, early, first thing, sob7, sub7, الصبح, صباح, صباحا, بدري, بكير, الضحى',
  noon: 'noon, midday, lunchtime, lunch time, dohr, الظهر, الضهر, ظهرا',
  afternoon: 'afternoon, after lunch, بعد الظهر, بعد الضهر, عقب الظهر',
  lateAfternoon: 'late afternoon, 3asr, el3asr, عصر, عصرا, العصريه',
  evening: `evening, night, tonight, after work, belil, bel leil,
    مساء, مسا, مساءا, المغرب, العشا, العشاء, الليل, الليله, ليلا, المسويه, العشيه`,
  greeting: `good morning, good afternoon, good evening, good night,
    صباح الخير, صباح النور, صباح الفل, صباح الورد, مساء الخير, مسا الخير, مساء النور, مساء الفل,
    مساء الورد`,
};

export const BEFORE_HOUR = {
  at: `at, @, around, about, by, after, make it, sa3a, elsa3a, come, se3a, sa3ah,
    الساعه, ساعه, حوالي, خليها, خله, خليه, ع, على, عال, عالساعه, اجي, ايي`,
  30: 'half past',
  15: 'quarter past',
  '-15': 'quarter to',
};

export const MINUTE_WORDS = {
  0: 'oclock, o clock, ish, sharp, تماما',
  15: 'fifteen, والربع, وربع, و ربع',
  20: 'وثلث, وتلت, و ثلث',
  30: 'thirty, w nos, we nos, ونص, و نص, ونصف, و نصف, والنصف',
  45: 'forty five',
  '-15': 'الا ربع',
  '-20': 'الا ثلث, الا تلت',
};

export const MERIDIEM_WORDS = { am: 'am, ص', pm: 'pm, م' };
