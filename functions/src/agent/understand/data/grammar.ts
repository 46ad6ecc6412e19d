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
  [/(?<=[a-z]{3})s$/, ''],
];

/** They only look as if they carried an affix: الاحد is Sunday, while احد is "someone". */
export const WHOLE_WORDS = `breaks,
  الاحد, واحد, وحده, الاثنين, الاتنين, الاربع, الاربعا, التلات, الثلاثا, الحد, الفين, الف, فين,
  وين, وقف, وقت, فلوس, ولا, بكم, بكره, بعدين, بدون, بنت, لسه, والله, فيه, فيها, الجمعه, الخميس,
  مساعده, حاليا, ممشي, ماشيه, عادي, ثانيه, ثاني, عطله, لبنان, بصراحه, بسعر, حوالي, حادث, ثلاثين,
  تلاتين, اربعين, خمسين, سبعين, ثمانين, تسعين, عشرين, ميتين, تامين, اسبوعين, يومين, واحده, الواحده`;

/** They deny what follows: "no accidents", "مو باترول". */
export const DENIALS = `no, not, never, without, zero, dont, doesnt, didnt, isnt, wasnt, hasnt,
  havent, cant do, cant make, cant come, instead of, rather than, mesh, mish, msh, mu, arent, wont,
  cant, cannot, refuses, unable, fails, no longer,
  ما, مو, مب, موب, مش, ليس, ليست, بدون, بلا, دون, من غير, ولا, مافي, مافيها, مفيش, مفيهاش,
  خاليه من, خالي من, لا اريد, لا يوجد, مابي, مابغى, مابدي, ما اقدر, بدل, بدال, بلاش, مهي,
  عيت, عيا, رافضه, لم`;

/** They may stand between a denial and what it denies: "never had an accident". */
export const DENIAL_BRIDGES = `a, an, any, the, had, have, been, in, on, want, need, to, for, it,
  major, interested, looking, quite, really, even, be, think, thats, is,
  ابي, ابغي, ابغا, ابا, اريد, بدي, عايز, عاوز, محتاج, احتاج, فيها, فيه, عليها, اي, عندي, يوم, صار,
  لها, عم, عاد, عادت, راضي, راضيه, رضت, رضيت, طايع, طايعه, عايزه, قادر, قادره, اقدر, تعد, قاعد,
  قاعده, ترضى, يرضى, بترضى`;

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

/** Real words that lie one slip from a keyword. */
export const NOT_TYPOS = `manage, crush, crushed, cashed, stick, stack, struck, smoker, broker,
  stuff, stiff, stream, starring, staring, stating, quite, quiet, fired, record, recover, operate,
  compliant, dessert, contract, though, thought, think, thing, tired, tries, whole, prince, piece`;

/** Arabic in Latin letters, besides the words of the Arabizi examples. */
export const ARABIZI_WORDS = `ana, esmi, ismi, bokra, bukra, bacher, enaharda, momken, mumkin,
  abgha, badi, bekam, bkam, shukran, marhaba, ahlan, aywa, tamam, siyana, ahjez, lel, lal, bel,
  wala, eih, kifak, bade, bdi, ayez, aayez, ma3, men, shakhs, insan, mas2ool, kharbane, wensh,
  wagafat, faramel, kawetch, takyeef, batareya, tasleeh`;

/** Letters that different writers use for the same Arabic one. */
export const ARABIZI_LETTERS: Record<string, string> = {
  5: 'kh',
  6: 't',
  7: 'h',
  8: '2',
  9: 's',
  q: '2',
  j: 'g',
};

/** Spellings that run words together or break them up, mended before a message is cut into words. */
export const RESPELLINGS: [spelling: RegExp, replacement: string][] = [
  [/(?<!\w)['’]([012]\d)\b/g, '20$1'],
  [/['’`]/g, ''],
  [/(?<![a-z])([ap])\.m\b\.?/gi, '$1m'],
  [/(?<!\p{L})[بل]?[ال]لـ+ ?/gu, ''],
  [/\b(1?\d)([0-5]\d) ?([ap]m)\b/gi, '$1:$2 $3'],
  [/\b(mrs?|ms|dr|eng)\./gi, '$1 '],
  // مبتدورش and ماتشتغل hold their denial.
  [/(?<!\p{L})و?ما? ?(ب[يت]\p{L}{2,})ش(?!\p{L})/gu, 'ما $1'],
  [/(?<!\p{L})و?ما([يت]\p{L}{3,})/gu, 'ما $1'],
];
