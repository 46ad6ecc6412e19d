import { carOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { modelKey } from '../../../../domain/admin/entryKeys';
import { modelSchema } from '../../../../domain/admin/inputs';
import type { CarModel } from '../../../../domain/company';
import { EmptyState } from '../../components/EmptyState';
import { AddButton, DeleteButton, EditButton } from '../../components/EntryButtons';
import { Row, Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { FormSheet } from '../../forms/FormSheet';
import { TextField } from '../../forms/TextField';
import { useSetUp } from '../../hooks/useSetUp';
import { formatMoney } from '../../i18n/format';

/** A price that is left empty is no price. */
const formSchema = modelSchema.extend({
  prices: z.preprocess(
    (prices: Record<string, number | null>) =>
      Object.fromEntries(Object.entries(prices).filter(([, price]) => price !== null)),
    modelSchema.shape.prices,
  ),
});

const NEW_MODEL: CarModel = { make: '', name: '', arabicName: null, prices: {} };

export function ModelsSection(): ReactElement {
  const { t } = useTranslation();
  const { facts } = useSetUp();
  return (
    <Section
      title={t('agent.models')}
      actions={<AddButton label={t('agent.addModel')} opens={<ModelForm />} />}
    >
      <Rows empty={<EmptyState icon={carOutline} text={t('agent.noModels')} />}>
        {facts.models.map((model) => (
          <ModelRow key={modelKey(model)} model={model} />
        ))}
      </Rows>
    </Section>
  );
}

function ModelRow({ model }: { model: CarModel }): ReactElement {
  const { t } = useTranslation();
  const name = `${model.make} ${model.name}`;
  const prices = Object.entries(model.prices)
    .map(([currency, price]) => formatMoney(price, currency))
    .sort();
  return (
    <Row
      title={name}
      details={[model.arabicName, ...(prices.length > 0 ? prices : [t('agent.noPrice')])]}
    >
      <EditButton name={name} opens={<ModelForm existing={model} />} />
      <DeleteButton
        name={name}
        effect={t('agent.deleteModelEffect')}
        change={{ action: 'deleteModel', key: modelKey(model) }}
      />
    </Row>
  );
}

function ModelForm({ existing }: { existing?: CarModel }): ReactElement {
  const { t } = useTranslation();
  const { locations } = useSetUp();
  const unpriced = Object.fromEntries(locations.map(({ currency }) => [currency, null]));
  const prices = { ...unpriced, ...existing?.prices };
  return (
    <FormSheet
      title={existing?.name ?? t('agent.addModel')}
      schema={formSchema}
      initial={{ ...NEW_MODEL, ...existing, prices }}
      toChange={(model) => ({
        action: 'saveModel',
        replaces: existing && modelKey(existing),
        model,
      })}
      fieldOf={{ name_taken: 'name' }}
    >
      <div className="pair">
        <TextField name="make" label={t('agent.make')} />
        <TextField name="name" label={t('agent.model')} />
      </div>
      <TextField
        name="arabicName"
        kind="optionalText"
        dir="rtl"
        label={t('agent.arabicName')}
        hint={t('agent.arabicNameHint')}
      />
      {Object.keys(prices).map((currency) => (
        <TextField
          key={currency}
          name={`prices.${currency}`}
          kind="number"
          label={t('agent.price', { currency })}
          hint={t('agent.priceHint')}
        />
      ))}
    </FormSheet>
  );
}
