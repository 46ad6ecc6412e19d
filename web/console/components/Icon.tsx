// An Ionicon in the colour of the text around it. It is decoration: words beside it name things.
import type { ReactElement } from 'react';

/** The icons' own classes, which their package leaves to whoever draws them. */
const ICON_STYLES =
  '<style>.ionicon{stroke:black}.ionicon-fill-none{fill:none}.ionicon-stroke-width{stroke-width:32}</style>';

export function Icon({ icon }: { icon: string }): ReactElement {
  const image = icon.replace('</svg>', `${ICON_STYLES}</svg>`);
  return <span className="icon" aria-hidden style={{ maskImage: `url("${image}")` }} />;
}
