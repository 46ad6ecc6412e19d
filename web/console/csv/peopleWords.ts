// What people call the columns of a staff list, and the roles in it.
import type { Role } from '../../../domain/user';
import { foldText } from '../../../domain/text';

export type Column = 'name' | 'firstName' | 'lastName' | 'email' | 'role' | 'location';

const COLUMN_WORDS: Record<Column, string[]> = {
  name: [
    'name',
    'full name',
    'display name',
    'employee',
    'employee name',
    'staff name',
    'الاسم',
    'الاسم الكامل',
    'اسم الموظف',
  ],
  firstName: ['first name', 'given name', 'الاسم الأول'],
  lastName: ['last name', 'family name', 'surname', 'اسم العائلة', 'الاسم الأخير'],
  email: [
    'email',
    'email address',
    'email id',
    'work email',
    'mail',
    'البريد',
    'البريد الإلكتروني',
    'عنوان البريد الإلكتروني',
    'بريد العمل',
    'الإيميل',
  ],
  role: ['role', 'user role', 'access', 'access level', 'الدور', 'الصلاحية'],
  location: [
    'location',
    'location name',
    'branch',
    'branch name',
    'showroom',
    'الفرع',
    'الموقع',
    'المعرض',
  ],
};

const ROLE_WORDS: Record<Role, string[]> = {
  staff: [
    'staff',
    'employee',
    'agent',
    'sales',
    'service',
    'reception',
    'موظف',
    'موظفة',
    'مبيعات',
    'صيانة',
    'استقبال',
  ],
  lead: [
    'lead',
    'leader',
    'team lead',
    'team leader',
    'supervisor',
    'قائد',
    'قائد فريق',
    'قائدة فريق',
    'رئيس فريق',
    'مشرف',
    'مشرفة',
  ],
  admin: [
    'admin',
    'administrator',
    'company administrator',
    'مسؤول',
    'مسؤولة',
    'مسئول',
    'مسؤول الشركة',
    'مدير النظام',
    'أدمن',
  ],
};

/** Without case, punctuation, accents or the Arabic article. */
export function wordsOf(text: string): string[] {
  const words = foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => word.replace(/^ال/, ''));
}

/** Gives what a typed text stands for in `table`, where "E-Mail" equals "email". */
function readerOf<Meaning extends string>(
  table: Record<Meaning, string[]>,
): (typed: string) => Meaning | undefined {
  const meanings = new Map<string, Meaning>();
  for (const meaning in table) {
    for (const phrase of table[meaning]) meanings.set(wordsOf(phrase).join(''), meaning);
  }
  return (typed) => meanings.get(wordsOf(typed).join(''));
}

export const columnNamed = readerOf(COLUMN_WORDS);
export const roleNamed = readerOf(ROLE_WORDS);
