import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Location } from '../../../../domain/company';
import { AddButton, DeleteButton, EditButton } from '../../components/EntryButtons';
import { Facts } from '../../components/Facts';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { useSetUp } from '../../hooks/useSetUp';
import { nameOf } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { ExceptionsSection } from './ExceptionsSection';
import { HoursSection } from './HoursSection';
import { LocationForm } from './LocationForm';
import { SitesSection } from './SitesSection';
import { WebChatSection } from './WebChatSection';
import { WhatsAppSection } from './WhatsAppSection';

export function LocationsPage(): ReactElement {
  const { t } = useTranslation();
  const { me, locations } = useSetUp();
  const [chosenId, choose] = useState(me.locationId);
  const location = locations.find(({ id }) => id === chosenId) ?? locations[0];

  return (
    <Page
      title={t('locations.title')}
      intro={t('locations.intro')}
      actions={
        <AddButton
          look="main"
          label={t('locations.add')}
          opens={<LocationForm onSaved={choose} />}
        />
      }
    >
      <div className="actions" role="group" aria-label={t('locations.title')}>
        {locations.map(({ id, name }) => (
          <button
            key={id}
            type="button"
            className="button pill"
            aria-pressed={id === location?.id}
            onClick={() => choose(id)}
          >
            {name}
          </button>
        ))}
      </div>
      {location && (
        <>
          <div className="columns">
            <DetailsSection location={location} />
            <HoursSection location={location} />
          </div>
          <ExceptionsSection location={location} />
          <WhatsAppSection location={location} />
          <WebChatSection location={location} />
          <SitesSection />
        </>
      )}
    </Page>
  );
}

function DetailsSection({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Section
      title={t('locations.details')}
      actions={
        <>
          <EditButton name={location.name} opens={<LocationForm existing={location} />} />
          <DeleteButton
            name={location.name}
            effect={t('locations.deleteEffect')}
            change={{ action: 'deleteLocation', locationId: location.id }}
          />
        </>
      }
    >
      <Facts
        facts={[
          [t('locations.address'), location.address?.[language] ?? t('common.notSet')],
          [t('locations.country'), nameOf('region', location.country, language)],
          [t('locations.timeZone'), location.timeZone],
          [t('locations.currency'), location.currency],
          [t('locations.serviceSlotMinutes'), location.serviceSlotMinutes],
          [t('locations.serviceCapacity'), location.serviceCapacity],
          [t('locations.replyTargetMinutes'), location.replyTargetMinutes],
        ]}
      />
    </Section>
  );
}
