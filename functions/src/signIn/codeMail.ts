import type { Language } from '../../../domain/language';
import type { Mail } from './mailer';

export function codeMail(language: Language, code: string, minutes: number): Omit<Mail, 'to'> {
  if (language === 'ar') {
    return {
      subject: 'رمز الدخول إلى مفتاح',
      text: `رمز الدخول: ${code}\n\nيصلح لمرة واحدة خلال ${minutes} دقائق. إن لم تطلبه فتجاهل هذه الرسالة.\n`,
    };
  }
  return {
    subject: 'Your Miftah sign-in code',
    text: `Your sign-in code is ${code}\n\nIt works once, within ${minutes} minutes. If you did not ask for it, ignore this email.\n`,
  };
}
