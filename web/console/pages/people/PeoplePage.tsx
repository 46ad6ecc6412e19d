import { useQuery } from '@tanstack/react-query';
import { cloudUploadOutline, peopleOutline, searchOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { foldText } from '../../../../domain/text';
import type { User } from '../../../../domain/user';
import { readAllPeople } from '../../api/calls';
import { Button } from '../../components/Button';
import { DialogButton } from '../../components/DialogButton';
import { EmptyState } from '../../components/EmptyState';
import { AddButton } from '../../components/EntryButtons';
import { Icon } from '../../components/Icon';
import { LoadState } from '../../components/LoadState';
import { Page } from '../../components/Page';
import { Rows } from '../../components/Rows';
import { useConnection } from '../../hooks/useConnection';
import { COMPANY_DATA } from '../../hooks/useSetUp';
import { ColleagueRow } from './ColleagueRow';
import { ImportSheet } from './ImportSheet';
import { PersonForm } from './PersonForm';

const ROWS_AT_A_TIME = 100;

export function PeoplePage(): ReactElement {
  const { t } = useTranslation();
  const connection = useConnection();
  const people = useQuery({
    queryKey: [COMPANY_DATA, 'people'],
    queryFn: () => readAllPeople(connection),
  });
  return (
    <Page
      title={t('people.title')}
      intro={t('people.intro')}
      actions={
        <>
          <DialogButton
            icon={cloudUploadOutline}
            label={t('peopleImport.open')}
            opens={<ImportSheet />}
          />
          <AddButton look="main" label={t('people.add')} opens={<PersonForm />} />
        </>
      }
    >
      {people.data ? <PeopleList people={people.data} /> : <LoadState query={people} />}
    </Page>
  );
}

function activeFirstByName(a: User, b: User): number {
  return Number(b.active) - Number(a.active) || a.displayName.localeCompare(b.displayName);
}

function PeopleList({ people }: { people: User[] }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const wanted = foldText(typed);
  const matches = people
    .filter(({ displayName, email }) => foldText(`${displayName} ${email}`).includes(wanted))
    .sort(activeFirstByName);

  return (
    <>
      <div className="search">
        <Icon icon={searchOutline} />
        <input
          type="search"
          aria-label={t('people.search')}
          placeholder={t('people.search')}
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
        />
      </div>
      <div className="card">
        <Rows empty={<EmptyState icon={peopleOutline} text={t('people.noMatch')} />}>
          {matches.slice(0, shown).map((person) => (
            <ColleagueRow key={person.id} person={person} />
          ))}
        </Rows>
      </div>
      {matches.length > shown && (
        <Button label={t('common.showMore')} onClick={() => setShown(shown + ROWS_AT_A_TIME)} />
      )}
    </>
  );
}
