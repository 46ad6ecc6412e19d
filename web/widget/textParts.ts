// Finds what needs more than plain text in a message: web links, and numbers written in groups,
// which right-to-left text would otherwise show in reverse order.

interface TextPart {
  kind: 'words' | 'link' | 'number';
  text: string;
}

const LINK_OR_NUMBER = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)،؟]|\+?\d+(?:[ -]\d+)+|\+\d+)/;

export function splitText(message: string): TextPart[] {
  // `split` puts what the pattern captured at the odd places.
  return message.split(LINK_OR_NUMBER).map((text, index) => {
    if (index % 2 === 0) return { kind: 'words', text };
    return { kind: text.startsWith('http') ? 'link' : 'number', text };
  });
}
