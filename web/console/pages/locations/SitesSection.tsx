import { globeOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { allowedSiteSchema } from '../../../../domain/admin/inputs';
import { AddButton, DeleteButton } from '../../components/EntryButtons';
import { Icon } from '../../components/Icon';
import { Row, Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { FormSheet } from '../../forms/FormSheet';
import { TextField } from '../../forms/TextField';
import { useSetUp } from '../../hooks/useSetUp';

export function SitesSection(): ReactElement {
  const { t } = useTranslation();
  const { tenant } = useSetUp();
  return (
    <Section
      title={t('webChat.sites')}
      actions={<AddButton label={t('webChat.addSite')} opens={<SiteForm />} />}
    >
      <Rows empty={<p className="card-body second">{t('webChat.noSites')}</p>}>
        {tenant.allowedSites.map((site) => (
          <Row key={site} mark={<Icon icon={globeOutline} />} title={site}>
            <DeleteButton
              name={site}
              effect={t('webChat.deleteSiteEffect')}
              change={{ action: 'removeSite', site }}
            />
          </Row>
        ))}
      </Rows>
    </Section>
  );
}

function SiteForm(): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet
      title={t('webChat.addSite')}
      schema={allowedSiteSchema}
      initial={{ site: '' }}
      toChange={({ site }) => ({ action: 'allowSite', site })}
    >
      <TextField
        name="site"
        kind="site"
        label={t('webChat.site')}
        hint={t('webChat.siteHint')}
        whenInvalid={t('webChat.badSite')}
      />
    </FormSheet>
  );
}
