// Add, edit and delete, as every list of the console offers them.
import { addOutline, createOutline, trashOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminChange } from '../../../domain/admin/requests';
import { ConfirmChange } from './ConfirmChange';
import { DialogButton } from './DialogButton';

interface AddProps {
  label: string;
  look?: 'main' | 'plain';
  opens: ReactElement;
}

export function AddButton(props: AddProps): ReactElement {
  return <DialogButton icon={addOutline} {...props} />;
}

export function EditButton({ name, opens }: { name: string; opens: ReactElement }): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogButton
      look="icon"
      icon={createOutline}
      label={t('common.editNamed', { name })}
      opens={opens}
    />
  );
}

interface DeleteProps {
  name: string;
  effect: string;
  change: AdminChange;
}

export function DeleteButton({ name, effect, change }: DeleteProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogButton
      look="icon"
      icon={trashOutline}
      label={t('common.deleteNamed', { name })}
      opens={
        <ConfirmChange
          title={t('common.deleteQuestion', { name })}
          effect={effect}
          confirm={t('common.delete')}
          change={change}
        />
      }
    />
  );
}
