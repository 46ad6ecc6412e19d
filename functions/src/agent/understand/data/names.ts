// How people give their name.

export const NAME_OPENERS = {
  /** Whatever follows is a name. */
  certain: `my name is, my names, name is, the names, under the name, under the name of, name to,
    name should be, esmi, ismi, esmy,
    اسمي, الاسم, باسم, محسوبك`,
  /** A name follows only if it looks like one: "I'm Sara", but not "I'm interested". */
  possible: 'i am, im, this is, its, name, ana, انا, معك, معاك, معكم, معاكم, وياك, اخوك, اختك',
};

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
  vijay, priya, anita, deepak, will,
  ابو, بو, ام, محمد, احمد, علي, عمر, خالد, عبدالله, عبد, عبدالرحمن, عبدالعزيز, سعيد, سالم, سلطان,
  راشد, حمد, حمدان, فهد, فيصل, سعود, سعد, ناصر, ماجد, منصور, يوسف, ابراهيم, حسن, حسين, محمود,
  مصطفى, طارق, كريم, سامي, سمير, رامي, هاني, زياد, بلال, حمزه, وليد, عادل, عمرو, شريف, فادي, زايد,
  سيف, بدر, بندر, تركي, نايف, مشعل, جاسم, خليفه, مبارك, سلمان, صالح, ياسر, هشام, ايمن, باسل, مازن,
  انس, فاطمه, عائشه, مريم, ساره, نوره, نورا, نور, ليلى, هدى, هند, ريم, منى, دانه, لينا, رنا, سلمى,
  ياسمين, امل, حصه, لطيفه, ناديه, دينا, هبه, مها, زينب, شيخه, موزه, ميثاء, شما, لمى, رانيا, ايمان,
  غسان, نادر, عماد, وائل, اسامه, حسام, عصام, جمال, كمال, نبيل, تامر, اشرف, ايهاب, مروان, عمار, يزن,
  معاذ, اسماعيل, سليمان, عيسى, موسى, يحيى, طلال, نواف, فارس, متعب, عبيد, مطر, غانم, جورج, ايلي,
  طوني, نوف, العنود, عبير, غاده, شيرين, اسماء, خديجه, هاله, ندى, رشا, روان, رهف, شهد, لولوه, بشرى,
  سميره, وفاء`;
