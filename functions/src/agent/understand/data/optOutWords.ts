// How customers plainly ask for no more marketing.

export const OPT_OUT_WORDS = {
  /** They count only as the whole message: "stop", but not "can I stop by". */
  alone: `stop, stop all, unsubscribe, opt out, optout, remove me,
    توقف, وقف, اوقف, ايقاف, وقفوا, اوقفوا, ستوب, الغاء اشتراك, الغي اشتراك`,
  anywhere: `stop messaging, stop texting, stop sending, stop contacting, stop promotions,
    stop offers, stop messages, dont message me, do not message me, dont contact me,
    do not contact me, dont text me, no more messages, take me off, remove my number,
    delete my number, unsubscribe me,
    لا ترسلوا, لا ترسلون, لا ترسلو, لا تراسلوني, لا تراسلني, لا تطرشون, لا تبعتولي, متبعتوليش,
    لا تتواصلوا, ايقاف رسائل, ايقاف عروض, وقفوا رسائل, اوقفوا رسائل, احذفوا رقمي, امسحوا رقمي`,
};

/** They may stand beside a word that counts only alone. */
export const COURTESY_WORDS = `please, pls, now, thanks, i, want, to,
  لو, سمحت, رجاء, من, فضلك, شكرا, ارجو, ابي, ابغى, اريد, بدي, عايز`;
