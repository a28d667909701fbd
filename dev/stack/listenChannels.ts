import { PROJECT_ID } from '../addresses';

export const LISTEN_PATH = '/google.firestore.v1.Firestore/Listen/channel';

/** A device that is still there always has a request open. */
const ABANDONED_AFTER_MS = 5000;
const DATABASE = `projects/${PROJECT_ID}/databases/(default)`;

type Channel = {
  id?: string;
  targetIds: Set<number>;
  /** WebChannel numbers a channel's requests and its messages, and takes both only in order. */
  lastRequest: number;
  messagesSent: number;
  openRequests: number;
  timer?: NodeJS.Timeout;
};

function noteMessages(channel: Channel, query: URLSearchParams, form: URLSearchParams) {
  if (!form.has('count')) return;
  channel.lastRequest = Number(query.get('RID'));
  channel.messagesSent = Math.max(channel.messagesSent, Number(form.get('ofs')) + Number(form.get('count')));
  for (const [name, value] of form) {
    if (!name.endsWith('___data__')) continue;
    const { addTarget, removeTarget } = JSON.parse(value);
    if (addTarget) channel.targetIds.add(addTarget.targetId);
    channel.targetIds.delete(removeTarget);
  }
}

/**
 * The Firestore emulator keeps the listeners of a device that reloaded, closed or went offline, and queues
 * messages for them on every write. Past 10,000 it floods its log and stalls for everyone. This notes each
 * channel's listeners, and removes them as the SDK would once the channel is closed or abandoned.
 */
export function followListenChannels(emulatorUrl: string) {
  const channels = new Map<unknown, Channel>();

  async function post(channel: Channel, query: object, body?: URLSearchParams) {
    const address = new URLSearchParams({
      VER: '8',
      SID: `${channel.id}`,
      RID: `${++channel.lastRequest}`,
      ...query,
    });
    await (await fetch(`${emulatorUrl}${LISTEN_PATH}?${address}`, { method: 'POST', body })).text();
  }

  async function removeListeners(channel: Channel) {
    if (!channels.delete(channel.id) || channel.targetIds.size === 0) return;
    const form = new URLSearchParams({ count: `${channel.targetIds.size}`, ofs: `${channel.messagesSent}` });
    [...channel.targetIds].forEach((removeTarget, index) =>
      form.set(`req${index}___data__`, JSON.stringify({ database: DATABASE, removeTarget })),
    );
    await post(channel, { AID: '0' }, form);
  }

  /** If the device does come back, it finds the channel closed and opens another. */
  const abandon = (channel: Channel) =>
    removeListeners(channel)
      .then(() => post(channel, { TYPE: 'terminate' }))
      .catch((error) => console.warn(`Could not close an abandoned Firestore channel: ${error}`));

  async function onRequest(query: URLSearchParams, body: string) {
    const channel: Channel | undefined = query.has('SID')
      ? channels.get(query.get('SID'))
      : { targetIds: new Set(), lastRequest: 0, messagesSent: 0, openRequests: 0 };
    if (!channel) return;
    clearTimeout(channel.timer);
    if (query.get('TYPE') === 'terminate') return void (await removeListeners(channel));

    noteMessages(channel, query, new URLSearchParams(body));
    channel.openRequests++;
    return {
      onReply(reply: string) {
        if (channel.id) return;
        channel.id = /\["c","(.+?)"/.exec(reply)?.[1];
        if (channel.id) channels.set(channel.id, channel);
      },
      onRequestEnd() {
        if (--channel.openRequests > 0 || !channels.has(channel.id)) return;
        channel.timer = setTimeout(() => abandon(channel), ABANDONED_AFTER_MS);
      },
    };
  }

  return { onRequest };
}
