import { carOutline, downloadOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { outcomeFilterSchema, type OutcomeFilter } from '../../../../domain/admin/inputs';
import type { Location } from '../../../../domain/company';
import { addDays, localDate } from '../../../../domain/localTime';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { Page } from '../../components/Page';
import { ProblemNote } from '../../components/ProblemNote';
import { Rows } from '../../components/Rows';
import { SelectField } from '../../forms/SelectField';
import { TextField } from '../../forms/TextField';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useOutcomeExport, useOutcomePages, type OutcomeSelection } from '../../hooks/useOutcomes';
import { useSetUp } from '../../hooks/useSetUp';
import { OutcomeRow } from './OutcomeRow';

const DAYS_AT_FIRST = 30;

function recentDaysAt(locationId: string, timeZone = 'UTC'): OutcomeFilter {
  const today = localDate(new Date(), timeZone);
  return { locationId, from: addDays(today, 1 - DAYS_AT_FIRST), to: today };
}

export function OutcomesPage(): ReactElement {
  const { t } = useTranslation();
  const { me, locations } = useSetUp();
  const locationWith = (id?: string): Location | undefined =>
    locations.find((location) => location.id === id);
  const form = useSchemaForm(
    outcomeFilterSchema,
    recentDaysAt(me.locationId, locationWith(me.locationId)?.timeZone),
  );
  const filter = outcomeFilterSchema.safeParse(useWatch({ control: form.control })).data;
  const location = locationWith(filter?.locationId);
  const selection = filter && location && { filter, location };
  const exporting = useOutcomeExport();

  return (
    <Page
      title={t('outcomes.title')}
      intro={t('outcomes.intro')}
      actions={
        selection && (
          <Button
            look="main"
            icon={downloadOutline}
            label={t('outcomes.export')}
            isBusy={exporting.isPending}
            onClick={() => exporting.mutate(selection)}
          />
        )
      }
    >
      <FormProvider {...form}>
        <div className="filters">
          <SelectField name="locationId" label={t('common.location')} options={locations} />
          <TextField name="from" kind="date" label={t('hours.from')} />
          <TextField name="to" kind="date" label={t('hours.to')} />
        </div>
      </FormProvider>
      {exporting.isError && <ProblemNote>{t('problem.failed')}</ProblemNote>}
      {selection ? (
        <OutcomeList {...selection} />
      ) : (
        <ProblemNote>{t('outcomes.badDates')}</ProblemNote>
      )}
    </Page>
  );
}

function OutcomeList({ filter, location }: OutcomeSelection): ReactElement {
  const { t } = useTranslation();
  const query = useOutcomePages(filter);
  if (!query.data) return <LoadState query={query} />;
  return (
    <>
      <div className="card">
        <Rows empty={<EmptyState icon={carOutline} text={t('outcomes.empty')} />}>
          {query.data.map((outcome) => (
            <OutcomeRow key={outcome.id} outcome={outcome} location={location} />
          ))}
        </Rows>
      </div>
      {query.isFetchNextPageError && <ProblemNote>{t('common.loadFailed')}</ProblemNote>}
      {query.hasNextPage && (
        <Button
          label={t('common.showMore')}
          isBusy={query.isFetchingNextPage}
          onClick={query.fetchNextPage}
        />
      )}
    </>
  );
}
