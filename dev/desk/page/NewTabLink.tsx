import type { ComponentProps, ReactElement } from 'react';

export function NewTabLink(props: ComponentProps<'a'>): ReactElement {
  return <a className="pill" target="_blank" rel="noreferrer" {...props} />;
}
