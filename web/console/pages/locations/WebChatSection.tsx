import { copyOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Location } from '../../../../domain/company';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { showToast } from '../../components/Toast';

function snippetFor({ tenantId, id }: Location): string {
  // The function that serves this page serves the widget too.
  const { href } = new URL('../chat/widget.js', document.baseURI);
  return `<script src="${href}" data-company="${tenantId}" data-location="${id}" async></script>`;
}

export function WebChatSection({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const snippet = snippetFor(location);

  function copy(): void {
    navigator.clipboard.writeText(snippet).then(
      () => showToast(t('webChat.copied')),
      () => showToast(t('webChat.copyFailed')),
    );
  }

  return (
    <Section
      title={t('webChat.title')}
      actions={<Button icon={copyOutline} label={t('webChat.copy')} onClick={copy} />}
    >
      <div className="card-body stack">
        <p className="second">{t('webChat.snippetHint')}</p>
        <code className="snippet" dir="ltr">
          {snippet}
        </code>
      </div>
    </Section>
  );
}
