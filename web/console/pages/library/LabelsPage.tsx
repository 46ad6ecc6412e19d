import { pricetagOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { labelDetailsSchema } from '../../../../domain/admin/inputs';
import type { Label } from '../../../../domain/company';
import { EmptyState } from '../../components/EmptyState';
import { AddButton, DeleteButton, EditButton } from '../../components/EntryButtons';
import { Page } from '../../components/Page';
import { Row, Rows } from '../../components/Rows';
import { FormSheet } from '../../forms/FormSheet';
import { TextField } from '../../forms/TextField';
import { useDocumentId } from '../../forms/useDocumentId';
import { useSetUp } from '../../hooks/useSetUp';

const COLOURS = [
  { name: 'orange', value: '#EFA04E' },
  { name: 'red', value: '#E07042' },
  { name: 'green', value: '#8E9A7C' },
  { name: 'teal', value: '#6FA8A0' },
  { name: 'blue', value: '#7C93B2' },
  { name: 'purple', value: '#A58BB5' },
  { name: 'grey', value: '#A1A1A1' },
] as const;

export function LabelsPage(): ReactElement {
  const { t } = useTranslation();
  const { labels } = useSetUp();
  return (
    <Page
      title={t('labels.title')}
      intro={t('labels.intro')}
      actions={<AddButton look="main" label={t('labels.add')} opens={<LabelForm />} />}
    >
      <div className="card">
        <Rows empty={<EmptyState icon={pricetagOutline} text={t('labels.empty')} />}>
          {labels.map((label) => (
            <Row
              key={label.id}
              mark={<span className="dot" style={{ color: label.colour }} />}
              title={label.name}
            >
              <EditButton name={label.name} opens={<LabelForm existing={label} />} />
              <DeleteButton
                name={label.name}
                effect={t('labels.deleteEffect')}
                change={{ action: 'deleteLabel', labelId: label.id }}
              />
            </Row>
          ))}
        </Rows>
      </div>
    </Page>
  );
}

function LabelForm({ existing }: { existing?: Label }): ReactElement {
  const { t } = useTranslation();
  const labelId = useDocumentId(existing);
  return (
    <FormSheet
      title={existing?.name ?? t('labels.add')}
      schema={labelDetailsSchema}
      initial={existing ?? { name: '', colour: COLOURS[0].value }}
      toChange={(details) => ({ action: 'saveLabel', labelId, details })}
      fieldOf={{ name_taken: 'name' }}
    >
      <TextField name="name" label={t('labels.name')} />
      <ColourField />
    </FormSheet>
  );
}

function ColourField(): ReactElement {
  const { t } = useTranslation();
  const { register } = useFormContext();
  return (
    <fieldset className="swatches">
      <legend>{t('labels.colour')}</legend>
      {COLOURS.map(({ name, value }) => (
        <input
          key={name}
          type="radio"
          value={value}
          aria-label={t(`labels.colours.${name}`)}
          style={{ color: value }}
          {...register('colour')}
        />
      ))}
    </fieldset>
  );
}
