import { documentTextOutline, syncOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Template } from '../../../../domain/template';
import { Button } from '../../components/Button';
import { Chip, type ChipTone } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { ProblemNote } from '../../components/ProblemNote';
import { Row, Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { showToast } from '../../components/Toast';
import { useChange } from '../../hooks/useChange';
import { useLocationName, useSetUp } from '../../hooks/useSetUp';
import { nameOf } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { ReactivationSection } from './ReactivationSection';

const TONES: Record<Template['status'], ChipTone> = {
  approved: 'good',
  pending: 'plain',
  unsupported: 'plain',
  paused: 'attention',
  rejected: 'bad',
  disabled: 'bad',
};

export function TemplatesPage(): ReactElement {
  const { t } = useTranslation();
  const { templates } = useSetUp();
  const { send, isSending, problem } = useChange();

  async function sync(): Promise<void> {
    const refusal = await send({ action: 'syncTemplates' });
    if (!refusal) showToast(t('templates.synced'));
  }

  return (
    <Page
      title={t('templates.title')}
      intro={t('templates.intro')}
      actions={
        <Button
          look="main"
          icon={syncOutline}
          label={t('templates.sync')}
          isBusy={isSending}
          onClick={sync}
        />
      }
    >
      {problem && <ProblemNote>{t(`problem.${problem}`)}</ProblemNote>}
      <ReactivationSection />
      <Section title={t('templates.list')}>
        <Rows empty={<EmptyState icon={documentTextOutline} text={t('templates.empty')} />}>
          {templates.map((template) => (
            <TemplateRow key={template.id} template={template} />
          ))}
        </Rows>
      </Section>
    </Page>
  );
}

function TemplateRow({ template }: { template: Template }): ReactElement {
  const { t } = useTranslation();
  const locationName = useLocationName();
  const { name, category, status, body, locationIds } = template;
  const languageName = nameOf('language', template.language, useLanguage());
  return (
    <Row
      title={name}
      details={[
        languageName,
        t(`templates.category.${category}`),
        ...locationIds.map(locationName),
      ]}
      text={body}
      chips={<Chip tone={TONES[status]} text={t(`templates.status.${status}`)} />}
    />
  );
}
