// A list and its rows. What people wrote is isolated, so that it reads in its own direction.
import type { ReactElement, ReactNode } from 'react';

import { inReadingOrder } from '../../../domain/bidi';
import { detectLanguage, directionOf } from '../../../domain/language';

interface RowsProps {
  children: ReactElement[];
  empty?: ReactElement;
}

export function Rows({ children, empty }: RowsProps): ReactNode {
  return children.length === 0 ? empty : <ul className="rows">{children}</ul>;
}

interface RowProps {
  mark?: ReactNode;
  title: string;
  /** Short facts on one line. Those that are missing are left out. */
  details?: (string | null)[];
  text?: string;
  problem?: string;
  chips?: ReactNode;
  /** The row's buttons. */
  children?: ReactNode;
}

export function Row({
  mark,
  title,
  details = [],
  text,
  problem,
  chips,
  children,
}: RowProps): ReactElement {
  return (
    <li className="row">
      {mark}
      <div className="row-content">
        <div className="row-words">
          <p className="row-title">
            <bdi>{title}</bdi>
          </p>
          <p className="row-details">
            {details.filter(Boolean).map((detail, index) => (
              <span key={index}>
                <bdi>{detail}</bdi>
              </span>
            ))}
          </p>
          {text && <RowText text={text} />}
          {problem && <p className="error">{problem}</p>}
        </div>
        {chips && <div className="row-chips">{chips}</div>}
      </div>
      {children && <div className="row-buttons">{children}</div>}
    </li>
  );
}

function RowText({ text }: { text: string }): ReactElement {
  const language = detectLanguage(text) ?? 'en';
  return (
    <p className="row-text" dir={directionOf(language)}>
      {inReadingOrder(text, language)}
    </p>
  );
}
