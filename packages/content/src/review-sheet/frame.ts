import { html, type Markup } from './html';

const STYLE = html`<style>
  body { font: 16px/1.5 system-ui, sans-serif; color: #021526; background: #e9f6fe; max-width: 60rem; margin: auto; padding: 1rem; }
  article { background: white; border: 1px solid #cfd9df; border-radius: 12px; margin: 1rem 0; padding: 0 1rem 1rem; overflow-wrap: break-word; }
  a { color: #006e8a; }
  code, figcaption, dt { color: #5b6873; font-weight: normal; }
  figure, dd { margin: 0; }
  .clips { display: grid; grid-template-columns: 1fr 1fr; gap: 1rem; }
  video { width: 100%; aspect-ratio: 4 / 3; border-radius: 8px; }
  dl { display: grid; grid-template-columns: 8rem 1fr; gap: 0.25rem 1rem; }
  table { border-collapse: collapse; }
  th, td { border-top: 1px solid #cfd9df; padding: 0.4rem; text-align: left; vertical-align: top; }
  .week { background: #d7f2ff; }
</style>`;

// Browsers limit how many videos a page may hold open, so only those near the screen have a source.
const SCRIPT = html`<script>
  const watcher = new IntersectionObserver((entries) => {
    for (const { target, isIntersecting } of entries) {
      if (isIntersecting) target.src = 'data:video/mp4;base64,' + target.dataset.clip;
      else target.removeAttribute('src');
      target.autoplay = !matchMedia('(prefers-reduced-motion)').matches;
      target.load();
    }
  }, { rootMargin: '300px' });
  document.querySelectorAll('video').forEach((video) => watcher.observe(video));
</script>`;

export function framePage(title: string, body: Markup): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <main><h1>${title}</h1>${body}</main>
        ${SCRIPT}
      </body>
    </html>`.markup;
}
