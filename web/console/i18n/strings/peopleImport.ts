import type { Strings } from '../../../../domain/strings/catalogue';

export const peopleImport = {
  open: { en: 'Import', ar: 'استيراد' },
  title: { en: 'Import people', ar: 'استيراد الفريق' },
  intro: {
    en: 'Choose a CSV file with columns for name, email, role and location. You will see what it holds before anyone is added.',
    ar: 'اختر ملف CSV فيه أعمدة للاسم والبريد والدور والفرع. سترى محتواه قبل إضافة أي شخص.',
  },
  choose: { en: 'Choose a CSV file', ar: 'اختر ملف CSV' },
  sample: { en: 'Download a sample', ar: 'تنزيل ملف نموذجي' },
  start: { en: 'Add {{total}} to the team', ar: 'إضافة {{total}} إلى الفريق' },
  progress: { en: 'Added {{added}} of {{total}}', ar: 'تمت إضافة {{added}} من {{total}}' },
  interrupted: {
    en: 'The import stopped part way. Go on to add the rest; nobody is added twice.',
    ar: 'توقف الاستيراد قبل اكتماله. تابع لإضافة البقية، ولن يُضاف أحد مرتين.',
  },
  row: { en: 'Row {{row}}', ar: 'الصف {{row}}' },
  group: {
    refused: { en: 'Cannot be added', ar: 'تتعذّر إضافتهم' },
    new: { en: 'To be added', ar: 'ستتم إضافتهم' },
    added: { en: 'Added', ar: 'تمت إضافتهم' },
    already_here: { en: 'Already here, left unchanged', ar: 'موجودون، ولن يتغير شيء' },
  },
  fileProblem: {
    too_large: {
      en: 'This file is over 2 MB. Split it, or remove the columns that are not needed.',
      ar: 'حجم الملف أكبر من 2 ميغابايت. قسّمه أو احذف الأعمدة غير اللازمة.',
    },
    not_utf8: {
      en: 'This is not a CSV file in UTF-8. In Excel, choose Save As, then “CSV UTF-8”.',
      ar: 'هذا ليس ملف CSV بترميز UTF-8. في Excel اختر «حفظ باسم» ثم «CSV UTF-8».',
    },
    no_header: {
      en: 'No header was found. One row must name the columns, with at least Name and Email.',
      ar: 'لم يُعثر على صف العناوين. يلزم صف بأسماء الأعمدة، فيه «الاسم» و«البريد» على الأقل.',
    },
    no_people: { en: 'There is nobody under the header.', ar: 'لا توجد أسماء تحت صف العناوين.' },
    too_many_people: {
      en: 'This file has more than {{limit}} people. Split it and import each part.',
      ar: 'في الملف أكثر من {{limit}} شخص. قسّمه واستورد كل جزء.',
    },
    repeated_column: {
      en: 'Two columns in row {{row}} mean the same thing. Remove one.',
      ar: 'في الصف {{row}} عمودان بالمعنى نفسه. احذف أحدهما.',
    },
    broken_quotes: {
      en: 'A quotation mark in row {{row}} is out of place or never closed.',
      ar: 'في الصف {{row}} علامة اقتباس في غير موضعها أو لم تُغلق.',
    },
  },
  rowProblem: {
    no_name: { en: 'The name is missing.', ar: 'الاسم غير موجود.' },
    long_name: { en: 'The name is too long.', ar: 'الاسم طويل جداً.' },
    no_email: { en: 'The email address is missing.', ar: 'البريد غير موجود.' },
    bad_email: { en: 'This is not an email address.', ar: 'هذا ليس عنوان بريد صحيحاً.' },
    repeated_email: { en: 'An earlier row has this address.', ar: 'هذا العنوان مذكور في صف سابق.' },
    unknown_role: {
      en: '“{{role}}” is not a role. Write Staff, Team lead or Administrator.',
      ar: '«{{role}}» ليس دوراً. اكتب موظف أو قائد فريق أو مسؤول.',
    },
    no_location: { en: 'The location is missing.', ar: 'الفرع غير مذكور.' },
    unknown_location: {
      en: '“{{location}}” does not name one of your locations.',
      ar: '«{{location}}» لا يحدد فرعاً من فروعك.',
    },
    address_taken: {
      en: 'This address belongs to another company.',
      ar: 'هذا العنوان مسجّل لدى شركة أخرى.',
    },
  },
} as const satisfies Strings;
