// A location pin, which opens the phone's map.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpener } from '../hooks/useOpener';
import { useServices } from '../services';
import type { Place } from '../services/attachments';
import { AttachmentLine } from './AttachmentLine';

export function PlaceLine({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const { attachments } = useServices();
  const { open } = useOpener(() => attachments.openMap(place));
  return (
    <AttachmentLine
      icon="location-outline"
      title={place.name || t('inbox.kind.place')}
      detail={place.address || t('thread.openMap')}
      onPress={open}
    />
  );
}
