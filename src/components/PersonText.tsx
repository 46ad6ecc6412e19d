// What a person wrote, such as a message or a name. It reads in the direction of its own language.
import type { ReactElement } from 'react';

import { detectLanguage, type Language } from '../../domain/language';
import { useLanguage } from '../i18n/useLanguage';
import { AppText, type AppTextProps } from './AppText';

interface Props extends Omit<AppTextProps, 'children' | 'language'> {
  children: string;
  /** Decides when the text has no words to tell by, as in "2021". */
  language?: Language;
}

/** It lines up on its own language's side. In a list, `align="start"` keeps it with its row. */
export function PersonText({ children, language, align, ...textProps }: Props): ReactElement {
  const appLanguage = useLanguage();
  const written = detectLanguage(children) ?? language ?? appLanguage;
  const ownSide = written === appLanguage ? 'start' : 'end';
  return (
    <AppText {...textProps} language={written} align={align ?? ownSide}>
      {children}
    </AppText>
  );
}
