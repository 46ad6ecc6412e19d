// How people give their name.

export const NAME_OPENERS = {
  /** Whatever follows is a name. */
  certain: `my name is, my names, name is, the names, under the name, under the name of, name to,
    name should be, esmi, ismi, esmy,
    اسمي, الاسم, باسم, محسوبك`,
  /** At the start of a message, any unknown word after these is a name. */
  likely: 'myself, معك, معاك, معكم, معاكم, وياك, وياكم, اخوك, اخوكم, اختك, اختكم',
  /** A name follows only if it looks like one: "I'm Sara", but not "I'm interested". */
  possible: `i am, im, this is, its, name, call me, under, ana,
    انا`,
  /** The same, but the name may be the agent's: "thanks Noor". */
  signOff: 'regards, thanks, تحياتي',
};

/** They may stand beside a name that was asked for: "sure Thandiwe thanks". */
export const NAME_COURTESIES = `yes, yeah, sure, name, please, pls, thanks, thank, here, speaking,
  نعم, ايوه, اكيد, تمام, شكرا, لو, معك, معاك`;

/** Everyday words that open a name only when one was asked for. */
export const EVERYDAY_NAMES = `mr, mrs, ms, dr, al, el, abu, may, april, june, jan, max, mark, prince,
  sun, happy, lane, najm, hala,
  ابو, بو, ام, خميس, جمعه, رمضان, عيد, صباح, فجر, نجم, مطر, زين, هلا, سيف, امل, حياه, صادق, غالي`;

/** They follow a name: "Sara here". */
export const NAME_CLOSERS = 'here, speaking, this side, معك, معاك, معكم, معاكم, وياك';

export const GIVEN_NAMES = `abu, umm, mohammed, mohamed, mohammad, muhammad, ahmed, ahmad, ali,
  omar, khalid, khaled, abdullah, abdulla, abdulrahman, abdulaziz, abdul, saeed, salem, salim,
  sultan, rashid, rashed, hamad, hamdan, fahad, faisal, saud, nasser, majid, majed, mansour,
  yousef, yusuf, youssef, ibrahim, hassan, hussein, hussain, mahmoud, mustafa, mostafa, tariq,
  tarek, karim, sami, samir, rami, hani, ziad, bilal, hamza, walid, waleed, adel, amr, sherif,
  fadi, imran, zayed, saif, fatima, aisha, maryam, mariam, sara, sarah, noura, nora, nour, layla,
  leila, huda, hind, reem, mona, dana, lina, rana, salma, yasmin, amal, hessa, latifa, nadia, dina,
  heba, maha, zainab, john, james, david, michael, mike, daniel, peter, paul, mark, tom, chris,
  alex, sam, adam, george, robert, andrew, steve, kevin, ben, joseph, maria, mary, anna, emma,
  emily, lisa, laura, sophie, kate, jane, raj, rajesh, rahul, ravi, amit, anil, arjun, suresh,
  vijay, priya, anita, deepak, will, abdallah, abdelrahman, saad, badr, bader, bandar, turki,
  nawaf, naif, talal, jassim, khalifa, mubarak, salman, saleh, yasser, hisham, ayman, anas, osama,
  marwan, ammar, wael, nabil, tamer, ashraf, jamal, kamal, sameer, amir, asif, arif, farhan,
  faizan, irfan, usman, shahid, naveed, zubair, rizwan, kareem, jad, elie, tony, charbel, reza,
  ayesha, fatma, asma, hana, hala, nada, rania, rasha, farah, lama, shaikha, eman, amina, sana,
  samira, william, richard, thomas, matthew, matt, simon, jack, harry, oliver, luke, ryan, jason,
  brian, eric, nick, joe, dave, rob, martin, patrick, sean, carlos, jose, juan, marco, ivan,
  sergei, elena, olga, natasha, jessica, jennifer, rachel, rebecca, hannah, claire, helen, karen,
  susan, linda, michelle, nicole, olivia, julia, grace, angela, christine, ramesh, mahesh, sanjay,
  sunil, manoj, ajay, arun, ashok, rohit, vikram, vinod, kiran, pradeep, krishna, neha, pooja,
  anjali, divya, sunita, wei, chen, faris, wendy, jun, jomar,
  ابو, بو, ام, محمد, احمد, علي, عمر, خالد, عبدالله, عبد, عبدالرحمن, عبدالعزيز, سعيد, سالم, سلطان,
  راشد, حمد, حمدان, فهد, فيصل, سعود, سعد, ناصر, ماجد, منصور, يوسف, ابراهيم, حسن, حسين, محمود,
  مصطفى, طارق, كريم, سامي, سمير, رامي, هاني, زياد, بلال, حمزه, وليد, عادل, عمرو, شريف, فادي, زايد,
  سيف, بدر, بندر, تركي, نايف, مشعل, جاسم, خليفه, مبارك, سلمان, صالح, ياسر, هشام, ايمن, باسل, مازن,
  انس, فاطمه, عائشه, مريم, ساره, نوره, نورا, نور, ليلى, هدى, هند, ريم, منى, دانه, لينا, رنا, سلمى,
  ياسمين, امل, حصه, لطيفه, ناديه, دينا, هبه, مها, زينب, شيخه, موزه, ميثاء, شما, لمى, رانيا, ايمان,
  غسان, نادر, عماد, وائل, اسامه, حسام, عصام, جمال, كمال, نبيل, تامر, اشرف, ايهاب, مروان, عمار, يزن,
  معاذ, اسماعيل, سليمان, عيسى, موسى, يحيى, طلال, نواف, فارس, متعب, عبيد, مطر, غانم, جورج, ايلي,
  طوني, نوف, العنود, عبير, غاده, شيرين, اسماء, خديجه, هاله, ندى, رشا, روان, رهف, شهد, لولوه, بشرى,
  سميره, وفاء, عمران, عثمان, ادم, داود, يعقوب, يونس, هيثم, حاتم, رائد, ماهر, منير, فواز, فراس,
  مهند, مؤيد, قاسم, جابر, ثامر, عبدالمجيد, عبداللطيف, عبدالكريم, حميد, سهيل, خلفان, مساعد, مشاري,
  راكان, ريان, مجدي, مدحت, رضا, شادي, جاد, ربيع, وسام, علاء, بسام, عامر, جواهر, منيره, عاليه,
  عفراء, شمسه, امنه, حنان, منال, سناء, سعاد, نجلاء, دعاء, مروه, اميره, ديما, لين, جود, فرح, رغد,
  هيا, ميساء, وداد, عوض, هناء, هنادي, سلوى, نهى, نجوى, سحر, سمر, خلود, شذى, بثينه, علياء, اروى,
  عهود, بدريه, فوزيه, كريمه, صفاء, ولاء, شيماء, حمود, فالح, مفلح, ضاري, فلاح, عايض, مسفر, مهدي,
  جعفر, عباس, حيدر, شعبان, فتحي, صبري, حمدي, لؤي, قصي, انور, اكرم, امجد, اياد, زيد, ليث, الطيب`;
