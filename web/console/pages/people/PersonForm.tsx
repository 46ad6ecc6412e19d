// Adding a person, and editing one. An address is who someone is, so only adding asks for it.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { newPersonSchema, personDetailsSchema } from '../../../../domain/admin/inputs';
import { roleSchema, type User } from '../../../../domain/user';
import { FormSheet } from '../../forms/FormSheet';
import { SelectField } from '../../forms/SelectField';
import { TextField } from '../../forms/TextField';
import { useSetUp } from '../../hooks/useSetUp';

export function NewPersonForm(): ReactElement {
  const { t } = useTranslation();
  const { me } = useSetUp();
  return (
    <FormSheet
      title={t('people.add')}
      schema={newPersonSchema}
      initial={{ displayName: '', email: '', role: 'staff', locationId: me.locationId }}
      toChange={(person) => ({ action: 'addPerson', person })}
      fieldOf={{ already_here: 'email', address_taken: 'email' }}
    >
      <TextField name="displayName" label={t('people.name')} />
      <TextField
        name="email"
        kind="email"
        label={t('signIn.email')}
        whenInvalid={t('peopleImport.rowProblem.bad_email')}
      />
      <RoleAndLocation />
    </FormSheet>
  );
}

export function PersonForm({ person }: { person: User }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet
      title={person.displayName}
      schema={personDetailsSchema}
      initial={person}
      toChange={(details) => ({ action: 'updatePerson', userId: person.id, details })}
      fieldOf={{ last_admin: 'role' }}
    >
      <TextField name="displayName" label={t('people.name')} hint={person.email} />
      <RoleAndLocation />
    </FormSheet>
  );
}

function RoleAndLocation(): ReactElement {
  const { t } = useTranslation();
  const { locations } = useSetUp();
  const roles = roleSchema.options.map((id) => ({ id, name: t(`people.roles.${id}`) }));
  return (
    <>
      <SelectField
        name="role"
        label={t('people.role')}
        hint={t('people.roleHint')}
        options={roles}
      />
      <SelectField name="locationId" label={t('common.location')} options={locations} />
    </>
  );
}
