// A file's rows by what will become of them. Those that need mending come first.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { Row, Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import type { RowProblem } from '../../csv/personRow';
import type { PreviewRow, RowState } from '../../hooks/useImport';
import { useLocationName } from '../../hooks/useSetUp';
import { formatNumber } from '../../i18n/format';

const GROUPS = ['refused', 'new', 'added', 'already_here'] as const;

function isRefusal(state: RowState): state is RowProblem | 'address_taken' {
  return state !== 'new' && state !== 'added' && state !== 'already_here';
}

export function ImportPreview({ rows }: { rows: PreviewRow[] }): ReactNode {
  const { t } = useTranslation();
  return GROUPS.map((group) => {
    const members = rows.filter(({ state }) => (isRefusal(state) ? 'refused' : state) === group);
    if (members.length === 0) return null;
    return (
      <Section
        key={group}
        title={t(`peopleImport.group.${group}`)}
        actions={
          <Chip tone={group === 'refused' ? 'bad' : 'plain'} text={formatNumber(members.length)} />
        }
      >
        <Rows>
          {members.map((entry) => (
            <FileRow key={entry.row} entry={entry} />
          ))}
        </Rows>
      </Section>
    );
  });
}

function FileRow({ entry }: { entry: PreviewRow }): ReactElement {
  const { t } = useTranslation();
  const locationName = useLocationName();
  const { row, typed, state } = entry;
  // The role and location of someone who is here already will not change, so they are not shown.
  const person = 'person' in entry && (state === 'new' || state === 'added') ? entry.person : null;
  return (
    <Row
      title={typed.name}
      details={[
        t('peopleImport.row', { row }),
        person?.email ?? typed.email,
        person && locationName(person.locationId),
      ]}
      chips={person && <Chip text={t(`people.roles.${person.role}`)} />}
      problem={isRefusal(state) ? t(`peopleImport.rowProblem.${state}`, typed) : undefined}
    />
  );
}
