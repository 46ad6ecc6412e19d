import { useQuery } from '@tanstack/react-query';
import { chatbubbleEllipsesOutline, logoWhatsapp, searchOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Conversation } from '../../../domain/conversation';
import { MAX_SEARCH_RESULTS, MIN_SEARCH_LENGTH, searchSchema } from '../../../domain/search';
import { searchCustomers } from '../api/calls';
import { Button } from '../components/Button';
import { ConfirmChange } from '../components/ConfirmChange';
import { DialogButton } from '../components/DialogButton';
import { EmptyState } from '../components/EmptyState';
import { Icon } from '../components/Icon';
import { LoadState } from '../components/LoadState';
import { Page } from '../components/Page';
import { Row, Rows } from '../components/Rows';
import { Form } from '../forms/Form';
import { TextField } from '../forms/TextField';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useConnection } from '../hooks/useConnection';
import { COMPANY_DATA, useLocationName } from '../hooks/useSetUp';
import { formatTime } from '../i18n/format';
import { useLanguage } from '../i18n/language';

const formSchema = z.object({ text: searchSchema.shape.text.trim().min(MIN_SEARCH_LENGTH) });

const CHANNELS = {
  whatsapp: { icon: logoWhatsapp, name: 'whatsapp.title' },
  webchat: { icon: chatbubbleEllipsesOutline, name: 'webChat.title' },
} as const;

export function ErasePage(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(formSchema, { text: '' });
  const [wanted, setWanted] = useState('');
  return (
    <Page title={t('erase.title')} intro={t('erase.intro')}>
      <Form form={form} className="filters" onSubmit={({ text }) => setWanted(text)}>
        <TextField
          name="text"
          dir="auto"
          label={t('erase.search')}
          whenInvalid={t('erase.start')}
        />
        <Button type="submit" look="main" label={t('erase.find')} />
      </Form>
      <div className="card">
        {wanted ? (
          <Matches wanted={wanted} />
        ) : (
          <EmptyState icon={searchOutline} text={t('erase.start')} />
        )}
      </div>
    </Page>
  );
}

function Matches({ wanted }: { wanted: string }): ReactElement {
  const { t } = useTranslation();
  const connection = useConnection();
  const matches = useQuery({
    queryKey: [COMPANY_DATA, 'customers', wanted],
    queryFn: () => searchCustomers(connection, wanted),
  });
  if (!matches.data) return <LoadState query={matches} />;
  return (
    <>
      <Rows empty={<EmptyState icon={searchOutline} text={t('erase.noMatch')} />}>
        {matches.data.map((chat) => (
          <CustomerRow key={chat.id} chat={chat} />
        ))}
      </Rows>
      {matches.data.length === MAX_SEARCH_RESULTS && (
        <p className="card-body hint">{t('erase.onlyLatest')}</p>
      )}
    </>
  );
}

function CustomerRow({ chat }: { chat: Conversation }): ReactElement {
  const { t } = useTranslation();
  const locationName = useLocationName();
  const time = formatTime(chat.lastCustomerMessageAt, useLanguage());
  const name = chat.customerName || t('common.unnamedCustomer');
  const channel = CHANNELS[chat.channel];
  return (
    <Row
      mark={<Icon icon={channel.icon} />}
      title={name}
      details={[t(channel.name), locationName(chat.locationId), t('erase.lastWrote', { time })]}
      text={chat.preview?.text}
    >
      <DialogButton
        label={t('erase.erase')}
        opens={
          <ConfirmChange
            title={t('erase.question', { name })}
            effect={t('erase.effect')}
            confirm={t('erase.confirm')}
            change={{ action: 'eraseCustomer', conversationId: chat.id }}
          />
        }
      />
    </Row>
  );
}
