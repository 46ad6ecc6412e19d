// What a workshop is asked for. Where a message names several, the first listed here is taken.
import type { SERVICE_TYPES } from '../../../../../domain/outcome';

export const SERVICE_WORDS: Record<(typeof SERVICE_TYPES)[number], string> = {
  oil_change: `oil, oil change, change oil, change the oil, lube, zeit, zet, zait,
    زيت, ايل, تغيير زيت, تبديل زيت, غيار زيت`,
  brakes: `brake, brake pad, pads, break pad, breaks, discs, faramel,
    فرامل, بريك, بريكات, سفايف, فحمات, تيل, مكابح, هوبات, فرامات, كوليات`,
  tyres: `tyre, tire, wheel alignment, alignment, balancing, kawetch,
    اطار, اطارات, تاير, تواير, كفر, كفرات, كاوتش, دولاب, دواليب, عجلات, ترصيص, ميزان`,
  battery: 'battery, batteries, batareya, بطاريه, بتري',
  air_conditioning: `ac, a c, aircon, air con, air conditioning, air conditioner, cooling, hot air,
    warm air, takyeef, mokayef,
    مكيف, تكييف, كنديشن, فريون, تبريد, ايسي`,
  bodywork: `bodywork, body work, body shop, dent, dented, scratch, scratches, scratched, paint,
    repaint, bumper, windscreen, windshield, polish,
    سمكره, صبغ, دهان, بويه, رش, خدش, خدوش, طعجه, صدام, دعاميه, شمخ, خربوش, تلميع, حداده`,
  repair: `repair, repaired, fix, fixed, fixing, noise, rattle, rattling, vibration, vibrates,
    shaking, leak, leaking, warning light, engine light, check engine, gearbox, suspension, fault,
    tasleeh, tasli7, asala7,
    تصليح, اصلاح, اصلح, تصلحون, صلح, صوت, رجه, رجفه, اهتزاز, تهريب, تسريب, لمبه, قير, فتيس, خلل`,
  inspection: `inspection, inspect, inspected, check up, checkup, checked, health check, check my,
    general check, diagnostic, diagnosis, look at my, fa7s, kashf, a check,
    فحص, افحص, تفحصون, يفحص, تشييك, اشيك, تشيكون, يشيك, كشف, اكشف`,
  routine: `service, servicing, serviced, maintenance, tune up, routine, seyana, siyana, syana,
    seyanah, siyaneh, sianeh,
    صيانه, سيرفس, سرفيس, سيرفيس, سرفس, دوريه`,
};
