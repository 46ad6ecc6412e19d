// Numbers as people spell them, and the words beside a number that say what it counts.

export const NUMBER_WORDS = {
  1: 'one, واحد, وحده, واحده, wa7da',
  2: 'two, اثنين, اتنين, ثنتين, تنتين, اثنان, الثانيه, etnen',
  3: 'three, ثلاث, ثلاثه, تلات, تلاته, الثالثه, talata',
  4: 'four, اربع, اربعه, الرابعه, arba3a',
  5: 'five, خمس, خمسه, الخامسه, khamsa',
  6: 'six, ست, سته, السادسه, setta',
  7: 'seven, سبع, سبعه, السابعه, sab3a',
  8: 'eight, ثمان, ثماني, ثمانيه, تمانيه, تمن, الثامنه, tamanya',
  9: 'nine, تسع, تسعه, التاسعه, tes3a',
  10: 'ten, عشر, عشره, العاشره, 3ashra, 3ashara',
  11: 'eleven, احد عشر, احدعش, حدعش, حداشر, احداشر, هدعش, الحاديه عشر',
  12: 'twelve, اثنا عشر, اثنعش, ثنعش, اطنعش, طنعش, اتناشر, الثانيه عشر',
  13: 'thirteen, ثلطعش, ثلاثطعش, تلطعش, تلتاشر',
  14: 'fourteen, اربعطعش, اربعتعش, اربعتاشر',
  15: 'fifteen, خمسطعش, خمستعش, خمستاشر',
  16: 'sixteen, سطعش, ستطعش, ستعش, ستاشر',
  17: 'seventeen, سبعطعش, سبعتعش, سبعتاشر',
  18: 'eighteen, ثمنطعش, ثمانطعش, تمنطعش, تمنتاشر',
  19: 'nineteen, تسعطعش, تسعتعش, تسعتاشر',
  20: 'twenty, عشرين, عشرون',
  30: 'thirty, ثلاثين, ثلاثون, تلاتين',
  40: 'forty, اربعين, اربعون',
  50: 'fifty, خمسين, خمسون',
  60: 'sixty, ستين, ستون',
  70: 'seventy, سبعين, سبعون',
  80: 'eighty, ثمانين, ثمانون, تمانين',
  90: 'ninety, تسعين, تسعون',
  100: 'hundred, ميه, مئه, مائه, ميت, اميه',
  200: 'ميتين, مئتين, مئتان, مائتين, مئتي, مائتي, متين',
  300: 'ثلاثميه, ثلثميه, ثلاثمئه, ثلاثمائه, تلتميه, تلتميت',
  400: 'اربعميه, اربعمئه, اربعمائه, ربعميه, ربعميت',
  500: 'خمسميه, خمسمئه, خمسمائه, خمسميت',
  600: 'ستميه, ستمئه, ستمائه',
  700: 'سبعميه, سبعمئه, سبعمائه',
  800: 'ثمانميه, ثمنميه, ثمانمائه, تمنميه',
  900: 'تسعميه, تسعمئه, تسعمائه',
  1000: 'k, thousand, grand, الف, الاف, تالاف, ك, alf',
  2000: 'الفين, الفان',
  100_000: 'lakh',
  1_000_000: 'm, million, مليون, ملايين',
};

/** Written right beside the number. */
export const UNITS = {
  kilometres: 'km, kms, kilo, kilometre, kilometer, كم, كيلو, كيلومتر, كيلو متر, كلم',
  miles: 'mile, mi, ميل, اميال',
  money: `aed, sar, sr, qar, kwd, kd, omr, bhd, egp, jod, dh, dhs, dirham, riyal, rial, dinar,
    درهم, دراهم, ريال, دينار, جنيه`,
  foreignMoney: '$, €, £, usd, dollar, euro, دولار, يورو',
};

/** Written a few words before the number. */
export const NUMBER_LABELS = {
  mileage: `mileage, milage, odometer, odo, done, driven, clocked, run, mashya, mashia, 3adad,
    ممشى, ممشاها, ممشاه, ماشيه, ماشي, مشت, عداد, قاطعه, قاطع, قطعت, عامله, مسافه`,
  budget: `budget, spend, afford, under, below, max, maximum, up to, within, mizaniya, mizaniti,
    ميزانيه, بحدود, حدود, حدي, سقف, بادجت`,
  year: 'model, year, موديل, مديل, سنه, عام',
};
