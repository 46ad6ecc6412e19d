import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  title: string;
  intro: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, intro, actions, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <title>{`${title} · ${t('common.brand')}`}</title>
      <div className="page-head">
        <div>
          <h1>{title}</h1>
          <p className="second">{intro}</p>
        </div>
        {actions && <div className="actions">{actions}</div>}
      </div>
      {children}
    </>
  );
}
