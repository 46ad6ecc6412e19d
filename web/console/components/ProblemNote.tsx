import type { ReactElement, ReactNode } from 'react';

export function ProblemNote({ children }: { children: ReactNode }): ReactElement {
  return (
    <p className="problem" role="alert">
      {children}
    </p>
  );
}
