// Phrases that hold a cue word and do not mean it. Being longer, they hide it.

const NO_EMERGENCY = `accident free, price breakdown, cost breakdown, breakdown of, break down the,
  emergency braking, emergency brake, non smoking, can it tow, off road, on road price,
  on the road price, road trip, road noise, road test, steam clean, steam wash, flat rate,
  run flat, stuck between, stuck on which, start stop, stop start, push start, remote start,
  keyless start, central lock, diff lock, child lock, anti lock, lane assist, lane keep,
  lane departure, rolled out, popped up, no hurry, hit the market, fuel tank size, tank capacity,
  leave me alone, cant go over, cant go above, cant go higher, not go over, i dont drive,
  im not working, i am not working, i dont work, out of stock, out of warranty, dead set, dying to,
  smoke grey, smoke gray, fire red, tow a boat, tow a caravan, tow a trailer, once again, at once,
  failed the, a flat spot, self service, self employed, self parking, cant get in touch,
  a push button, dune bashing, desert driving, for the desert, for sand, for the highway,
  can it pull, tow with, tow capacity,
  فرامل طوارئ, مكابح طوارئ, فرمله طوارئ, عن طريق, وين اوقف, اين اوقف, قفل مركزي, دخلت في الموقع,
  سؤال سريع, صيانه سريعه, تحديد مسار, سعر نار, اسعار نار, اشتراك عقد, اشتراك صيانه, اشتراك سنوي,
  اشتراك شهري, اشتراك في, اشتراك باقه, اشتراك تطبيق, تجديد اشتراك, اجدد اشتراك, رسوم اشتراك,
  في الطريق لكم, بالطريق لكم, لون فضي, ميت الف, ثلاث مرات, عشر مرات, يدعم, تدعم, بتدعم, بيدعم`;

const NO_PERSON = `in person, per person, one person, first person, sales tax, bank transfer,
  ownership transfer, transfer ownership, first owner, single owner, one owner, second owner,
  previous owner, the owner of, im the owner, i am the owner, official agent, authorised agent,
  authorized agent, someone told, somebody told, someone said, someone recommended, someone else,
  people say, many people, speak arabic, speak english, do you call, staff transport,
  government employee, hey man, thanks man, my number is, my mobile is, transferred the,
  نقل ملكيه, تحويل بنكي, تحويل راتب, حد اقصى, حد ادنى, لحد, استخدام شخصي, لشخص واحد, كم شخص,
  شكرا استاذ, يا استاذ, يا رجال, يا زلمه, يا راجل, انا موظف, انا مدير, انا مهندس, انا مندوب,
  موظف حكومي, نقل موظفين, الناس تقول, تتكلم عربي, تحكي عربي, تتكلم انجليزي, فحص كمبيوتر,
  كشف كمبيوتر, للموظفين, رقمي, حولت`;

const NO_CHANGE = `oil change, change oil, change the oil, change my oil, tyre change, tire change,
  battery change, change the battery, change the tyres,
  تغيير زيت, اغير زيت, تغير زيت, ابدل زيت, تغيير بطاريه, اغير بطاريه, ابدل بطاريه, تغيير تواير,
  اغير تواير, ابدل تواير, تغيير كفرات, اغير كفرات, تغيير اطارات, تغيير كاوتش, اغير كاوتش,
  تغيير فرامل, تغيير فحمات, تغيير سفايف, تغيير تيل`;

/** Several of them would pass for a customer's name. */
const PLACES = `dubai, abu dhabi, sharjah, ajman, al ain, fujairah, umm al quwain, jebel ali,
  riyadh, jeddah, dammam, doha, kuwait, muscat, bahrain, oman, qatar, saudi, uae, sheikh zayed,
  ابو ظبي, بو ظبي, ام القيوين, جبل علي, الشيخ زايد, الملك فهد, دبي, الشارقه, عجمان, الفجيره,
  راس الخيمه, الرياض, جده, الدمام, مسقط`;

export const HARMLESS = `${NO_EMERGENCY}, ${NO_PERSON}, ${NO_CHANGE}, ${PLACES}, close to, open to,
  my lease, pre purchase, good value, value for money, worth it, worth buying, best selling, a free slot, a free time,
  لون فاتح`;
