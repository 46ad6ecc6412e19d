import { useTranslation } from 'react-i18next';

import { MAX_BODY_LENGTH } from '../../domain/limits';
import { useFormat } from '../i18n/format';

/** Says that a reply or note is too long. An input's own `maxLength` would cut a paste unseen. */
export function useLengthProblem(text: string): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const { length } = text.trim();
  if (length <= MAX_BODY_LENGTH) return undefined;
  return t('composer.tooLong', {
    length: format.number(length),
    most: format.number(MAX_BODY_LENGTH),
  });
}
