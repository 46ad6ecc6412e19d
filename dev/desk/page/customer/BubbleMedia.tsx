// What a bubble shows above its text: its file, or else the name of its kind.
import type { ReactElement } from 'react';

import type { Bubble } from '../../contract';

export function BubbleMedia({
  bubble: { kind, mediaId },
}: {
  bubble: Bubble;
}): ReactElement | null {
  const url = `/api/customer/files/${mediaId}`;
  switch (kind) {
    case 'image':
      return <img src={url} alt="Photo" />;
    case 'sticker':
      return <img src={url} alt="Sticker" width={96} />;
    case 'audio':
      return <audio src={url} controls aria-label="Voice note" />;
    case 'video':
      return <video src={url} controls aria-label="Video" />;
    case 'document':
      return <a href={url}>Document</a>;
    case 'location':
    case 'contact':
    case 'order':
    case 'poll':
    case 'template':
      return <b className="capitalised">{kind}</b>;
    default:
      return null;
  }
}
