// The little grammar that the built-in understanding knows.

/** Applied in order. Each adds a barer form of a word, as وللسيارات leads to سياره. */
export const AFFIXES: [affix: RegExp, replacement: string][] = [
  [/^[وف](?=..)/, ''],
  // A verb's person and tense: بيشتغل leads to تشتغل, and هحجز to احجز.
  [/^[بهح]?[يت](?=...)/, 'ت'],
  [/^[بهح]ي(?=...)/, 'ي'],
  [/^[بهحن](?=[^ا]..)/, 'ا'],
  [/^لل/, 'ال'],
  [/^[عه](?=ال..)|^[بل](?=...)/, ''],
  [/^ال(?=..)/, ''],
  [/(?<=..)ت(ي|ك|كم|كن|نا|ها|ه)$/, 'ه'],
  [/(?<=...)ات(ي|ك|كم|كن)?$/, 'ه'],
  [/(?<=...)(ي|ك|كم|كن|كو|نا|ها|هم|ه|ني|لي|ين|ون|وا|وني|ا)$/, ''],
  [/(?<=...)(ت|تني|تنا|و)$/, ''],
  [/(?<=[a-z]{3})s$/, ''],
  [/(?<=[a-z]{3})(ed|ing)$/, ''],
  [/(?<=[a-z]{3})(ed|ing)$/, 'e'],
];

/** ات ends a plural, not a verb. */
export const PAST_TENSE = /^\p{L}{2,}([^e]ed|[^ا]ت)$/u;

/** They only look as if they carried an affix: الاحد is Sunday, while احد is "someone". */
export const WHOLE_WORDS = `breaks, tired, fired, used, booked, evening, being, sales, hazards,
  called, passed, news, motors, parking,
  الاحد, واحد, وحده, الاثنين, الاتنين, الاربع, الاربعا, التلات, الثلاثا, الحد, الفين, الف, فين,
  وين, وقف, وقت, فلوس, ولا, بكم, بكره, بعدين, بدون, بنت, لسه, والله, فيه, فيها, الجمعه, الخميس,
  مساعده, حاليا, ممشي, ماشيه, عادي, ثانيه, ثاني, عطله, لبنان, بصراحه, بسعر, حوالي, حادث, ثلاثين,
  تلاتين, اربعين, خمسين, سبعين, ثمانين, تسعين, عشرين, ميتين, تامين, اسبوعين, يومين, واحده, الواحده,
  اليوم, الوقت, بيت, زيت, ليت, بوت, صوت, ولعت, وقفت, فصلت, فقدت, وايد, بنزين, بترول, بدل, لحد, فرع,
  بكام, بلاش, ببلاش, هلا, حدود, نفس, وصل, فني, فحص, ولد, بابي, انتو, انتم, الهوا`;

/** They deny what follows: "no accidents", "مو باترول". */
export const DENIALS = `no, not, never, without, zero, dont, doesnt, didnt, isnt, wasnt, hasnt,
  havent, cant do, cant make, cant come, instead of, rather than, mesh, mish, msh, mu, arent, wont,
  cant, cannot, refuses, unable, fails, no longer, couldnt, wouldnt, aint, ma, mo, mob,
  ما, مو, مب, موب, مش, ليس, ليست, بدون, بلا, دون, من غير, ولا, مافي, مافيها, مفيش, مفيهاش,
  خاليه من, خالي من, لا اريد, لا يوجد, مابي, مابغى, مابدي, ما اقدر, بدل, بدال, بلاش, مهي, عيت, عيا,
  رافضه, لم, معيي, معييه, معيه, رافض, ابت, مبقتش, مبقاش, مابقتش, معادتش, مرضيتش, مرضتش, ماعاد,
  ماعم, ماني`;

/** They may stand between a denial and what it denies: "never had an accident". */
export const DENIAL_BRIDGES = `a, an, any, the, had, have, been, in, on, want, need, to, for, it,
  major, interested, looking, quite, really, even, be, think, thats, is, able, get, getting, 3ayza,
  radya, radia,
  ابي, ابغي, ابغا, ابا, اريد, بدي, عايز, عاوز, محتاج, احتاج, فيها, فيه, عليها, اي, عندي, يوم, صار,
  لها, عم, عاد, عادت, راضي, راضيه, رضت, رضيت, طايع, طايعه, عايزه, قادر, قادره, اقدر, تعد, قاعد,
  قاعده, ترضى, يرضى, بترضى, عارف, عارفه, قادرين, نقدر, قدرت, بقدر, فيني, رضى, يبا, تبا, يبي, تبي,
  تبغي, يبغي, طاع, طاعت, يطيع, تطيع, داير, دايره, بدها, بده, قابله, تقبل, يقبل, عاوزه, هي, هو,
  رجعت, بقت, بقى`;

/** They say nothing about the subject of a sentence. */
export const FILLER_WORDS = `i, im, id, ive, ill, me, my, we, our, you, u, your, ur, it, its, this,
  that, thats, there, they, a, an, the, is, are, am, was, be, been, do, does, did, can, could,
  would, will, should, have, has, had, to, of, for, in, on, at, with, from, about, and, or, but,
  so, if, as, by, any, some, just, also, too, very, please, pls, plz, kindly, want, wanna, need,
  like, get, got, know, tell, what, whats, which, how, hi, hello, hey, thanks, thank, ok, okay,
  sir, dear, bro, car, cars, vehicle, new, come, comes, offer, provide, well, oh, um, ana, el, al,
  3ayez, 3awez, 3ayza, abi, abgha, baddi, badi, bdi, momken, law, sama7t, fi, 3andi,
  انا, احنا, انت, انتم, انتو, هو, هي, هذا, هذي, هذه, ده, دي, هاد, هاي, في, فيه, من, الي, علي, عن,
  مع, و, او, ال, ب, ل, لي, لك, لكم, هل, ما, ماهي, ماهو, شو, وش, ايش, شنو, ايه, ان, اذا, لو, يا, بس,
  اللي, ابي, ابغي, ابغا, ابا, اريد, اود, ارغب, بدي, عايز, عاوز, عايزه, ودي, حاب, حابب, محتاج,
  احتاج, بغيت, ممكن, اقدر, يمكن, يمكنني, سمحت, سمحتوا, فضلك, رجاء, ارجو, عندي, عندك, عندكم, عندكو,
  لديكم, يوجد, اعرف, اخوي, اخي, طيب, مرحبا, هلا, السلام, عليكم, شكرا, سياره, السياره, سيارتي,
  سيارات, السيارات, جديد, جديده, الجديد, الجديده, حق, مال, توفرون, تقدمون`;

/** Everyday words that would pass for a mistyped keyword, or for news of a mishap. */
export const NOT_TYPOS = `shabab, jamaa, jama3a, akhi, akhoy, ustaz, habibi, 7abibi,
  manage, crush, crushed, cashed, stick, stack, struck, smoker, broker,
  stuff, stiff, stream, starring, staring, stating, quite, quiet, fired, record, recover, operate,
  compliant, dessert, contract, though, thought, think, thing, tired, tries, whole, prince, piece,
  thru, liked, loved, visited, noticed, checked, received, ordered, purchased, collected,
  delivered, listed, posted, advertised, imported, certified, approved, registered, insured,
  required, needed, wanted, tinted, upgraded, modified, limited, extended, advise, advised, advice,
  supervise, roughly, approx, approximately, around, maybe, probably, cash, white, black, silver,
  grey, blue, reckon, guess, believe, suppose, ideally, preferably, reachable, commuter, commute,
  شفت, سمعت, لقيت, حبيت, شريت, اشتريت, استلمت, زرت, طلبت, سالت, قريت, عجبت, كنت, كانت, نزلت, وصلت,
  وانيت, سبورت, تويت, الكويت, انترنت, موتورز, تقريبا, حوالي, كاش, نقدا, ابيض, اسود, فضي, رمادي,
  ازرق, اظن, اعتقد, اتوقع, غالبا`;

/** Arabic in Latin letters, besides the words of the Arabizi examples. */
export const ARABIZI_WORDS = `ana, esmi, ismi, bokra, bukra, bacher, enaharda, momken, mumkin,
  abgha, badi, bekam, bkam, shukran, marhaba, ahlan, aywa, tamam, siyana, ahjez, lel, lal, bel,
  wala, eih, kifak, bade, bdi, ayez, aayez, ma3, men, shakhs, insan, mas2ool, kharbane, wensh,
  wagafat, faramel, kawetch, takyeef, batareya, tasleeh, feeni, fini, fiya, alaya, mesh, mish, msh,
  mafi, mafish, shu, sho, shou, wesh, leh, lesh, ezay, keef, kam, emta, wein, fein, wain, yalla,
  habibi, wallah, inshallah, khalas, bidi, biddi, badde, abghi, abga, aba, areed, ayza, awez,
  sayarti, sayara, seyara, alf, mashye, hala, tayeb, ya, eza, lazem, delwa2ti, halla, alheen, hada,
  akhbar, 3alay, 3alaya, 3ala, 3andi, 3ndi, ma3i, ya3ni, 3ashan, 7abibi, 5alas, sa3a, 3an, 3am,
  ba3d`;

/** Arabic letters, and the digits and letters that stand for them, by one Latin spelling of their sound. */
const SOUNDS = {
  '': 'اويء',
  b: 'ب',
  t: 'تط6',
  s: 'سصث9',
  g: 'جj',
  h: 'ح7',
  kh: 'خ5',
  d: 'دض',
  z: 'زذظ',
  r: 'ر',
  sh: 'ش',
  3: 'ع',
  gh: 'غ',
  f: 'ف',
  2: 'ق8q',
  k: 'ك',
  l: 'ل',
  m: 'م',
  n: 'ن',
};
export const ARABIZI_LETTERS = new Map(
  Object.entries(SOUNDS).flatMap(([sound, letters]) =>
    Array.from(letters, (letter): [string, string] => [letter, sound]),
  ),
);

/** Spellings that run words together or break them up, mended before a message is cut into words. */
export const RESPELLINGS: [spelling: RegExp, replacement: string][] = [
  [/(?<!\w)['’]([012]\d)\b/g, '20$1'],
  [/['’`]/g, ''],
  [/[%٪]/g, ' percent '],
  [/(?<![a-z])([ap])\.m\b\.?/gi, '$1m'],
  [/(?<!\p{L})[بل]?[ال]لـ+ ?/gu, ''],
  [/\b(1?\d)([0-5]\d) ?([ap]m)\b/gi, '$1:$2 $3'],
  [/\b(mrs?|ms|dr|eng)\./gi, '$1 '],
  // In Arabizi this 3am is no time of day.
  [/\b(ma|m[ei]?sh) 3am\b/gi, '$1'],
  // مبتدورش and ماتشتغل hold their denial.
  [/(?<!\p{L})و?ما? ?(ب[يت]\p{L}{2,})ش(?!\p{L})/gu, 'ما $1'],
  [/(?<!\p{L})و?ما([يت]\p{L}{3,})/gu, 'ما $1'],
];
