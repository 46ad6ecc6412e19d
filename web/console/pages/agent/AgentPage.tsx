import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { agentSettingsSchema } from '../../../../domain/admin/inputs';
import { EditButton } from '../../components/EntryButtons';
import { Facts } from '../../components/Facts';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { FormSheet } from '../../forms/FormSheet';
import { SwitchField } from '../../forms/SwitchField';
import { TextField } from '../../forms/TextField';
import { useSetUp } from '../../hooks/useSetUp';
import { AnswersSection } from './AnswersSection';
import { ModelsSection } from './ModelsSection';

export function AgentPage(): ReactElement {
  const { t } = useTranslation();
  const { tenant } = useSetUp();
  return (
    <Page title={t('agent.title')} intro={t('agent.intro')}>
      <Section
        title={t('agent.settings')}
        actions={<EditButton name={t('agent.settings')} opens={<AgentForm />} />}
      >
        <Facts
          facts={[
            [t('agent.name'), tenant.agentName],
            [t('agent.arabicName'), tenant.agentNameArabic ?? t('common.notSet')],
            [t('agent.straightToTeam'), t(tenant.straightToTeam ? 'common.on' : 'common.off')],
          ]}
        />
      </Section>
      <ModelsSection />
      <AnswersSection />
    </Page>
  );
}

function AgentForm(): ReactElement {
  const { t } = useTranslation();
  const { tenant } = useSetUp();
  return (
    <FormSheet
      title={t('agent.settings')}
      schema={agentSettingsSchema}
      initial={tenant}
      toChange={(settings) => ({ action: 'saveAgent', settings })}
    >
      <TextField name="agentName" label={t('agent.name')} hint={t('agent.nameHint')} />
      <TextField
        name="agentNameArabic"
        kind="optionalText"
        dir="rtl"
        label={t('agent.arabicName')}
        hint={t('agent.arabicNameHint')}
      />
      <SwitchField name="straightToTeam" label={t('agent.straightToTeam')} />
    </FormSheet>
  );
}
