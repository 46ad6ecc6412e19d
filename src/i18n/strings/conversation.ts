import type { Strings } from '../../../domain/strings/catalogue';

export const conversation = {
  title: { en: 'Conversation', ar: 'المحادثة' },
  gone: { en: 'This conversation no longer exists.', ar: 'هذه المحادثة لم تعد موجودة.' },
  notSaved: {
    en: 'This conversation is not saved on this phone. It will show when you are back online.',
    ar: 'هذه المحادثة غير محفوظة على هذا الهاتف. ستظهر عند عودة الاتصال.',
  },
  windowLeft: { en: '{{duration}} left', ar: 'باقي {{duration}}' },

  takeOver: { en: 'Take over', ar: 'استلام المحادثة' },
  handBack: { en: 'Hand back', ar: 'إعادة إلى {{agent}}' },
  unsentFirst: {
    en: 'Not handed back, because a message of yours has not gone out.',
    ar: 'لم تتم الإعادة لأن إحدى رسائلك لم تُرسل بعد.',
  },
  alreadyTaken: { en: 'Already taken by {{name}}', ar: 'المحادثة مع {{name}} بالفعل' },

  replyOwed: { en: 'Reply owed', ar: 'رد مستحق' },
  replyOwedSince: {
    en: 'Waiting since {{time}}',
    ar: 'بانتظار الرد منذ {{time}}',
  },
  dismiss: { en: 'Dismiss', ar: 'تجاهل' },
  dismissTitle: { en: 'Dismiss the owed reply?', ar: 'تجاهل الرد المستحق؟' },
  dismissMessage: {
    en: 'The chat leaves the whole team’s inbox, and the customer gets no answer.',
    ar: 'ستختفي المحادثة من الوارد لدى الفريق كله، ولن يصل إلى العميل أي رد.',
  },
  fromAdvert: { en: 'Advert', ar: 'إعلان' },

  reason: {
    asked_for_person: { en: 'Asked for a person', ar: 'طلب التحدث مع موظف' },
    complaint: { en: 'Has a complaint', ar: 'شكوى' },
    emergency: { en: 'Accident or breakdown', ar: 'حادث أو عطل' },
    discount: { en: 'Asks for a discount', ar: 'طلب خصم' },
    finance: { en: 'Asks about finance', ar: 'سؤال عن التمويل' },
    change_appointment: { en: 'Wants to move or cancel a booking', ar: 'طلب تغيير موعد أو إلغائه' },
    unreadable: {
      en: 'Sent something the agent cannot read',
      ar: 'رسالة تعذّر على المساعد قراءتها',
    },
    not_understood: { en: 'The agent did not understand', ar: 'لم يفهم المساعد الطلب' },
    not_in_facts: { en: 'Asked what the agent does not know', ar: 'سؤال لا يعرف المساعد جوابه' },
    straight_to_team: { en: 'Sent straight to the team', ar: 'حُوّلت إلى الفريق مباشرة' },
    agent_failed: { en: 'The agent could not answer', ar: 'تعذّر على المساعد الرد' },
    undeliverable: { en: 'A reply did not reach the customer', ar: 'رد لم يصل إلى العميل' },
    assigned: { en: 'Assigned by a team lead', ar: 'أسندها قائد الفريق' },
    reply_owed: { en: 'Wrote again, still unanswered', ar: 'رسالة جديدة والرد ما زال مستحقاً' },
    answered_outreach: { en: 'Answered a colleague’s message', ar: 'رد على رسالة أحد الزملاء' },
  },

  menu: {
    open: { en: 'More actions', ar: 'إجراءات أخرى' },
    labels: { en: 'Labels', ar: 'التصنيفات' },
    priority: { en: 'Priority', ar: 'الأولوية' },
    assign: { en: 'Assign', ar: 'إسناد' },
    unassigned: { en: 'Unassigned', ar: 'غير مسندة' },
    returnToTeam: { en: 'Return to the team', ar: 'إعادة إلى الفريق' },
    needsNoReply: { en: 'Needs no reply', ar: 'لا تحتاج إلى رد' },
    call: { en: 'Call', ar: 'اتصال' },
    recordOutcome: { en: 'Record an outcome', ar: 'تسجيل نتيجة' },
  },
  nobodyHere: { en: 'Nobody works at this location.', ar: 'لا يوجد موظفون في هذا الفرع.' },
  cannotDial: {
    en: 'The call did not start. The number {{phone}} is copied.',
    ar: 'لم يبدأ الاتصال. تم نسخ الرقم {{phone}}.',
  },

  refusal: {
    closed: { en: 'This conversation has closed.', ar: 'أُغلقت هذه المحادثة.' },
    not_holder: { en: 'You no longer hold this conversation.', ar: 'لم تعد هذه المحادثة معك.' },
    slot_unavailable: { en: 'That time is not free.', ar: 'هذا الموعد غير متاح.' },
    unknown_colleague: {
      en: 'That colleague no longer has an account.',
      ar: 'لم يعد لهذا الزميل حساب.',
    },
    unknown_label: { en: 'That label has been removed.', ar: 'حُذف هذا التصنيف.' },
    customer_wrote_again: {
      en: 'The customer has written again. Read that first.',
      ar: 'وصلت رسالة جديدة من العميل. اقرأها أولاً.',
    },
    no_phone: { en: 'No number is known for this customer.', ar: 'لا يوجد رقم لهذا العميل.' },
    window_closed: { en: 'Customer must write first', ar: 'يجب أن يكتب العميل أولاً' },
    template_unavailable: {
      en: 'That template can no longer be sent. Pick another.',
      ar: 'لم يعد هذا القالب متاحاً. اختر قالباً آخر.',
    },
    opted_out: {
      en: 'This customer has asked for no marketing messages.',
      ar: 'طلب هذا العميل إيقاف الرسائل التسويقية.',
    },
  },
} as const satisfies Strings;
