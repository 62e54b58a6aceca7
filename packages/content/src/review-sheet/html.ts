import escapeHtml from 'escape-html';

export interface Markup {
  readonly markup: string;
}
type Part = string | number | Markup | readonly Markup[];

function render(part: Part): string {
  if (typeof part !== 'object') return escapeHtml(String(part));
  return 'markup' in part ? part.markup : part.map(render).join('');
}

/** Escapes every value that is not itself markup, so that the content's text stays text. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return { markup: String.raw({ raw: strings }, ...parts.map(render)) };
}
