// Adding a person, and editing one.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { newPersonSchema } from '../../../../domain/admin/inputs';
import { roleSchema, type User } from '../../../../domain/user';
import { FormSheet } from '../../forms/FormSheet';
import { SelectField } from '../../forms/SelectField';
import { TextField } from '../../forms/TextField';
import { useSetUp } from '../../hooks/useSetUp';

export function PersonForm({ existing }: { existing?: User }): ReactElement {
  const { t } = useTranslation();
  const { me, locations } = useSetUp();
  const roles = roleSchema.options.map((id) => ({ id, name: t(`people.roles.${id}`) }));
  return (
    <FormSheet
      title={existing?.displayName ?? t('people.add')}
      schema={newPersonSchema}
      initial={existing ?? { displayName: '', email: '', role: 'staff', locationId: me.locationId }}
      toChange={(person) =>
        existing
          ? { action: 'updatePerson', userId: existing.id, details: person }
          : { action: 'addPerson', person }
      }
      fieldOf={{ already_here: 'email', address_taken: 'email', last_admin: 'role' }}
    >
      <TextField name="displayName" label={t('people.name')} />
      <TextField
        name="email"
        kind="email"
        label={t('signIn.email')}
        hint={existing && t('people.addressHint')}
        whenInvalid={t('peopleImport.rowProblem.bad_email')}
      />
      <SelectField
        name="role"
        label={t('people.role')}
        hint={t('people.roleHint')}
        options={roles}
      />
      <SelectField name="locationId" label={t('common.location')} options={locations} />
    </FormSheet>
  );
}
