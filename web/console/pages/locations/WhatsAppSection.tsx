import { logoWhatsapp } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { whatsappConnectionSchema } from '../../../../domain/admin/inputs';
import type { LocationSetUp } from '../../../../domain/admin/results';
import { Chip } from '../../components/Chip';
import { ConfirmChange } from '../../components/ConfirmChange';
import { DialogButton } from '../../components/DialogButton';
import { Facts } from '../../components/Facts';
import { Section } from '../../components/Section';
import { FormSheet } from '../../forms/FormSheet';
import { TextField } from '../../forms/TextField';
import { formatTime } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';

interface Props {
  location: LocationSetUp;
}

export function WhatsAppSection({ location }: Props): ReactElement {
  const { t } = useTranslation();
  const isConnected = location.whatsapp !== null;
  return (
    <Section
      title={t('whatsapp.title')}
      actions={
        <>
          {isConnected && <DisconnectButton location={location} />}
          <DialogButton
            icon={logoWhatsapp}
            label={t(isConnected ? 'whatsapp.change' : 'whatsapp.connect')}
            opens={<WhatsAppForm location={location} />}
          />
        </>
      }
    >
      <NumberState location={location} />
    </Section>
  );
}

function NumberState({ location }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!location.whatsapp) return <p className="card-body second">{t('whatsapp.notConnected')}</p>;

  const { businessAccountId, problem } = location.whatsapp;
  const state = problem ? (
    <Chip tone="bad" text={t('whatsapp.failing')} />
  ) : (
    <Chip tone="good" text={t('whatsapp.connected')} />
  );
  return (
    <>
      <Facts
        facts={[
          [t('whatsapp.state'), state],
          [t('whatsapp.phoneNumberId'), location.phoneNumberId],
          [t('whatsapp.businessAccountId'), businessAccountId],
        ]}
      />
      {problem && (
        <p className="card-body error">
          {t(`whatsapp.reason.${problem.reason}`)}{' '}
          {t('whatsapp.since', {
            time: formatTime(problem.since, language, location.timeZone),
            code: problem.code,
          })}
        </p>
      )}
    </>
  );
}

function DisconnectButton({ location }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogButton
      look="quiet"
      label={t('whatsapp.disconnect')}
      opens={
        <ConfirmChange
          title={t('whatsapp.disconnectQuestion', { location: location.name })}
          effect={t('whatsapp.disconnectEffect')}
          confirm={t('whatsapp.disconnect')}
          change={{ action: 'disconnectWhatsApp', locationId: location.id }}
        />
      }
    />
  );
}

function WhatsAppForm({ location }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet
      title={t('whatsapp.connect')}
      schema={whatsappConnectionSchema}
      initial={{
        phoneNumberId: location.phoneNumberId ?? '',
        businessAccountId: location.whatsapp?.businessAccountId ?? '',
        accessToken: '',
      }}
      toChange={(connection) => ({
        action: 'connectWhatsApp',
        locationId: location.id,
        connection,
      })}
      fieldOf={{
        number_taken: 'phoneNumberId',
        number_unknown: 'phoneNumberId',
        token_refused: 'accessToken',
      }}
    >
      <p className="second">{t('whatsapp.whereToFind')}</p>
      {(['phoneNumberId', 'businessAccountId'] as const).map((name) => (
        <TextField
          key={name}
          name={name}
          kind="digits"
          label={t(`whatsapp.${name}`)}
          whenInvalid={t('whatsapp.badId')}
        />
      ))}
      <TextField
        name="accessToken"
        kind="secret"
        label={t('whatsapp.accessToken')}
        hint={t('whatsapp.accessTokenHint')}
      />
    </FormSheet>
  );
}
