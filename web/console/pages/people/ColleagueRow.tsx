import { personRemoveOutline, refreshOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '../../../../domain/user';
import { Chip } from '../../components/Chip';
import { ConfirmChange } from '../../components/ConfirmChange';
import { DialogButton } from '../../components/DialogButton';
import { EditButton } from '../../components/EntryButtons';
import { Row } from '../../components/Rows';
import { useLocationName } from '../../hooks/useSetUp';
import { PersonForm } from './PersonForm';

const DEACTIVATE = {
  words: 'deactivate',
  action: 'deactivatePerson',
  icon: personRemoveOutline,
  look: 'danger',
} as const;
const RESTORE = {
  words: 'restore',
  action: 'restorePerson',
  icon: refreshOutline,
  look: 'main',
} as const;

export function ColleagueRow({ person }: { person: User }): ReactElement {
  const { t } = useTranslation();
  const locationName = useLocationName();
  const { displayName: name, active } = person;
  const [initial] = name;
  const { words, action, icon, look } = active ? DEACTIVATE : RESTORE;

  return (
    <Row
      mark={
        <span className="avatar" data-active={active} aria-hidden>
          {initial}
        </span>
      }
      title={name}
      details={[person.email, locationName(person.locationId)]}
      chips={
        <>
          {!active && <Chip tone="bad" text={t('people.deactivated')} />}
          <Chip text={t(`people.roles.${person.role}`)} />
        </>
      }
    >
      <EditButton name={name} opens={<PersonForm existing={person} />} />
      <DialogButton
        look="icon"
        icon={icon}
        label={t(`people.${words}Named`, { name })}
        opens={
          <ConfirmChange
            look={look}
            title={t(`people.${words}Question`, { name })}
            effect={t(`people.${words}Effect`)}
            confirm={t(`people.${words}`)}
            change={{ action, userId: person.id }}
          />
        }
      />
    </Row>
  );
}
