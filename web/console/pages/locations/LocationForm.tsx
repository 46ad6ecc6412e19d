import { getCountries } from 'libphonenumber-js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { locationDetailsSchema } from '../../../../domain/admin/inputs';
import type { Location } from '../../../../domain/company';
import type { Language } from '../../../../domain/language';
import { BilingualField } from '../../forms/BilingualField';
import { FormSheet } from '../../forms/FormSheet';
import { SelectField, type Option } from '../../forms/SelectField';
import { TextField } from '../../forms/TextField';
import { useDocumentId } from '../../forms/useDocumentId';
import { useSetUp } from '../../hooks/useSetUp';
import { nameOf } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';

/** An address may be left out, but not given in one language alone. */
const formSchema = locationDetailsSchema.extend({
  address: z.preprocess(
    (address: Record<Language, string>) => (`${address.en}${address.ar}`.trim() ? address : null),
    locationDetailsSchema.shape.address,
  ),
});

/** The stored code is offered even where this browser does not list it. */
function optionsOf(codes: string[], stored: string, describe: (code: string) => string): Option[] {
  return [...new Set([...codes, stored])]
    .map((id) => ({ id, name: describe(id) }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

interface Props {
  existing?: Location;
  onSaved?: (locationId: string) => void;
}

export function LocationForm({ existing, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const locationId = useDocumentId(existing);
  const { locations } = useSetUp();
  // A new location starts out like one that the company has.
  const like = locationDetailsSchema.parse(existing ?? locations[0]);
  const initial = {
    ...like,
    name: existing?.name ?? '',
    address: existing?.address ?? { en: '', ar: '' },
  };

  const countries = optionsOf(getCountries(), like.country, (code) =>
    nameOf('region', code, language),
  );
  const zones = optionsOf(Intl.supportedValuesOf('timeZone'), like.timeZone, (zone) =>
    zone.replaceAll('_', ' '),
  );
  const currencies = optionsOf(
    Intl.supportedValuesOf('currency'),
    like.currency,
    (code) => `${code} · ${nameOf('currency', code, language)}`,
  );

  return (
    <FormSheet
      title={existing?.name ?? t('locations.add')}
      schema={formSchema}
      initial={initial}
      toChange={(details) => ({ action: 'saveLocation', locationId, details })}
      fieldOf={{ name_taken: 'name' }}
      onSaved={() => onSaved?.(locationId)}
    >
      <TextField name="name" label={t('locations.name')} />
      <BilingualField name="address" label={t('locations.address')} />
      <SelectField name="country" label={t('locations.country')} options={countries} />
      <div className="pair">
        <SelectField name="timeZone" label={t('locations.timeZone')} options={zones} />
        <SelectField name="currency" label={t('locations.currency')} options={currencies} />
      </div>
      <div className="pair">
        <TextField
          name="serviceSlotMinutes"
          kind="number"
          label={t('locations.serviceSlotMinutes')}
        />
        <TextField
          name="serviceCapacity"
          kind="number"
          label={t('locations.serviceCapacity')}
          hint={t('locations.serviceCapacityHint')}
        />
      </div>
      <TextField
        name="replyTargetMinutes"
        kind="number"
        label={t('locations.replyTargetMinutes')}
        hint={t('locations.replyTargetHint')}
      />
    </FormSheet>
  );
}
