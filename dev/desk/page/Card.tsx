import type { ReactElement, ReactNode } from 'react';

interface Props {
  title: string;
  hint: string;
  children: ReactNode;
}

export function Card({ title, hint, children }: Props): ReactElement {
  return (
    <section className="card" aria-label={title}>
      <header>
        <h2>{title}</h2>
        <p className="second">{hint}</p>
      </header>
      {children}
    </section>
  );
}
