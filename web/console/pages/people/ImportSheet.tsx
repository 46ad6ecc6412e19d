// Choose a file, see what it holds, then add those who are new.
import { cloudUploadOutline, downloadOutline } from 'ionicons/icons';
import { useRef, type ChangeEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useCloseDialog } from '../../components/DialogButton';
import { ProblemNote } from '../../components/ProblemNote';
import { downloadCsv } from '../../csv/download';
import { MAX_PEOPLE } from '../../csv/peopleFile';
import { peopleSample } from '../../csv/peopleSample';
import { peopleIn, useImport } from '../../hooks/useImport';
import { useLocationName, useSetUp } from '../../hooks/useSetUp';
import { formatNumber } from '../../i18n/format';
import { ImportPreview } from './ImportPreview';

export function ImportSheet(): ReactElement {
  const { t } = useTranslation();
  const close = useCloseDialog();
  const { reading, adding, rows } = useImport();
  const waiting = peopleIn(rows.filter(({ state }) => state === 'new'));
  const added = rows.filter(({ state }) => state === 'added').length;
  const file = reading.data;

  return (
    <Dialog
      look="sheet"
      title={t('peopleImport.title')}
      onClose={() => adding.isPending || close()}
    >
      <div className="dialog-body" tabIndex={0}>
        {adding.isIdle && <FileChoice isReading={reading.isPending} onChosen={reading.mutate} />}
        {reading.isError && <ProblemNote>{t('problem.failed')}</ProblemNote>}
        {file && 'problem' in file && (
          <ProblemNote>
            {t(`peopleImport.fileProblem.${file.problem}`, {
              row: String(file.row),
              limit: formatNumber(MAX_PEOPLE),
            })}
          </ProblemNote>
        )}
        <ImportPreview rows={rows} />
      </div>
      <div className="dialog-foot">
        {!adding.isIdle && <Progress added={added} total={added + waiting.length} />}
        {adding.isError && <ProblemNote>{t('peopleImport.interrupted')}</ProblemNote>}
        {!adding.isPending && (
          <Button label={t(adding.isSuccess ? 'common.done' : 'common.cancel')} onClick={close} />
        )}
        {waiting.length > 0 && (
          <Button
            look="main"
            label={t('peopleImport.start', { total: formatNumber(waiting.length) })}
            isBusy={adding.isPending}
            onClick={() => adding.mutate(waiting)}
          />
        )}
      </div>
    </Dialog>
  );
}

interface FileChoiceProps {
  isReading: boolean;
  onChosen: (file: File) => void;
}

function FileChoice({ isReading, onChosen }: FileChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { me } = useSetUp();
  const locationName = useLocationName();
  const picker = useRef<HTMLInputElement>(null);

  function choose({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) onChosen(file);
    // Otherwise choosing the same file again, once it is mended, would not count as a change.
    target.value = '';
  }

  return (
    <>
      <p className="second">{t('peopleImport.intro')}</p>
      <div className="actions">
        <input ref={picker} type="file" accept=".csv,.tsv,.txt" hidden onChange={choose} />
        <Button
          icon={cloudUploadOutline}
          label={t('peopleImport.choose')}
          isBusy={isReading}
          onClick={() => picker.current?.click()}
        />
        <Button
          look="quiet"
          icon={downloadOutline}
          label={t('peopleImport.sample')}
          onClick={() => downloadCsv('people.csv', peopleSample(t, locationName(me.locationId)))}
        />
      </div>
    </>
  );
}

function Progress({ added, total }: { added: number; total: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <label className="progress">
      {t('peopleImport.progress', { added: formatNumber(added), total: formatNumber(total) })}
      <progress value={added} max={total} />
    </label>
  );
}
