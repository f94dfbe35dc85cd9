import { escape } from 'es-toolkit';
import type { RequestHandler } from 'express';
import type { Outbox } from './stand-ins/outbox.ts';

const SHOWN = 100;

const STYLE = `
  body { max-width: 720px; margin: auto; padding: 16px; background: #F6FFFE; color: #0F172A; font: 16px/1.5 system-ui, sans-serif }
  article { margin: 12px 0; padding: 16px 20px; border-radius: 20px; background: white; box-shadow: 0 4px 20px #0F172A14 }
  p { margin: 8px 0 0; white-space: pre-line; overflow-wrap: anywhere }
  mark { margin-right: 6px; padding: 3px 10px; border-radius: 99px; background: #CCFBF1; color: #115E59; font-size: 13px }
  a, summary { color: #0F766E; cursor: pointer }
  details { margin-top: 8px }
  iframe { width: 100%; height: 720px; border: 0; border-radius: 12px }`;

const withLinks = (text: string) => escape(text).replace(/https?:\/\/\S+/g, '<a href="$&">$&</a>');

function cardOf(message: Outbox['messages'][number]) {
  const head = `<b>${escape(message.to)}</b>`;
  const text = `<p>${withLinks(message.text)}</p>`;
  if (message.channel === 'whatsapp')
    return `<article><mark>WhatsApp</mark>${head}${text}</article>`;
  return `<article><mark>Email</mark>${head} · ${escape(message.subject)}${text}
    <details><summary>As the reader sees it</summary>
      <iframe title="Email" sandbox="allow-same-origin" srcdoc="${escape(message.html)}"></iframe>
    </details></article>`;
}

/** Shows what would have been sent, newest first. */
export const outboxPage =
  ({ messages }: Outbox): RequestHandler =>
  (_request, response) => {
    const latest = messages.slice(-SHOWN).reverse();
    response.send(`<!doctype html><html lang="en"><meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>Drumbun outbox</title><style>${STYLE}</style>
      <h1>Outbox</h1>
      The latest ${latest.length} of ${messages.length} messages. None left this computer.
      <a href="">Refresh</a>${latest.map(cardOf).join('')}`);
  };
