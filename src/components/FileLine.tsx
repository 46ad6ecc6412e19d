// A customer's file: one to open, or a note on why it cannot be opened.
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_MEDIA_BYTES } from '../../domain/limits';
import { useOpener } from '../hooks/useOpener';
import { useServices } from '../services';
import type { CustomerFile } from '../services/attachments';
import { AttachmentLine } from './AttachmentLine';
import { KIND_ICONS } from './subjectIcons';

function wordSize(bytes: number, t: TFunction): string {
  const kilobytes = Math.ceil(bytes / 1024);
  if (kilobytes < 1024) return t('thread.kilobytes', { size: kilobytes });
  return t('thread.megabytes', { size: Number((kilobytes / 1024).toFixed(1)) });
}

export function FileLine(file: CustomerFile): ReactElement {
  const { t } = useTranslation();
  const { attachments } = useServices();
  const { open, isOpening } = useOpener(() => attachments.openFile(file));
  const { kind, state, fileName, bytes } = file.attachment;
  const named = { icon: KIND_ICONS[kind], title: fileName || t(`inbox.kind.${kind}`) };

  if (state === 'ready') {
    return (
      <AttachmentLine
        {...named}
        detail={bytes ? wordSize(bytes, t) : null}
        onPress={open}
        busy={isOpening}
      />
    );
  }
  const note = t(`thread.file.${state}`, { limit: wordSize(MAX_MEDIA_BYTES, t) });
  return <AttachmentLine {...named} detail={note} busy={state === 'copying'} />;
}
