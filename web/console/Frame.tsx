// The navigation around every page, and the alarm for a channel that is failing.
import { logOutOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink, Outlet, ScrollRestoration } from 'react-router';

import { signOut } from './api/signIn';
import { useConnection } from './hooks/useConnection';
import { useSetUp } from './hooks/useSetUp';
import { PAGES } from './pages';
import { Button } from './components/Button';
import { Icon } from './components/Icon';
import { LanguageButton } from './components/LanguageButton';
import { ProblemNote } from './components/ProblemNote';
import { Toast } from './components/Toast';

export function Frame(): ReactElement {
  const { t } = useTranslation();
  const connection = useConnection();
  const { me, tenant, locations } = useSetUp();

  return (
    <div className="frame">
      <header className="side">
        <div className="side-brand">
          <p className="brand">{t('common.brand')}</p>
          <p className="second">
            <bdi>{tenant.name}</bdi>
          </p>
        </div>
        <nav aria-label={t('common.pages')}>
          {PAGES.map(({ path, icon }) => (
            <NavLink key={path} to={`/${path}`}>
              <Icon icon={icon} />
              {t(`${path}.title`)}
            </NavLink>
          ))}
        </nav>
        <div className="side-account">
          <p className="second">
            <bdi>{me.displayName}</bdi>
          </p>
          <LanguageButton />
          <Button
            look="icon"
            icon={logOutOutline}
            label={t('common.signOut')}
            onClick={() => signOut(connection)}
          />
        </div>
      </header>
      <main className="page">
        {locations.map(
          ({ id, name, whatsapp }) =>
            whatsapp?.problem && (
              <ProblemNote key={id}>
                {t('whatsapp.failingAt', { location: name })}{' '}
                {t(`whatsapp.reason.${whatsapp.problem.reason}`)}
              </ProblemNote>
            ),
        )}
        <Outlet />
        <Toast />
      </main>
      <ScrollRestoration />
    </div>
  );
}
