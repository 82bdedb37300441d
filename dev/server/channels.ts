import {randomInt} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import type {ApiClient} from '../../src/api/client';
import type {Schemas} from '../../src/api/types';
import type {Member, Organization} from './accounts';
import {waitUntil} from './waitUntil';

type Channel = Schemas['Channel'];
type Connection = Pick<Schemas['ChannelCreation'], 'settings' | 'credentials'>;

/** What a person sends to a channel. senderId is a mail address or, for a chat, a number. */
export interface InboundMessage {
  senderId: string;
  senderName: string;
  text?: string;
  filePath?: string;
}

/** What a chat has received. data is in base64, and null for a text. */
export interface OutboundMessage {
  messageId: string;
  text: string;
  fileName: string;
  data: string | null;
}

/** Returns a phone number that also serves as any other numeric id. */
export function generateNumericId(): string {
  return String(5491100000000 + randomInt(100_000_000));
}

/** Returns, for each kind, the values with which its simulator opens the account that has id and name. */
export function buildConnections(id = generateNumericId(), name = `cuenta${id}`) {
  return {
    email: {
      settings: {host: `imap.${name}.example`, username: `facturas@${name}.example`},
      credentials: {password: 'simulated-mailbox-password'},
    },
    whatsapp: {
      settings: {phone_number_id: id, business_account_id: id},
      credentials: {
        access_token: `simulated-access-token-${id}`,
        app_secret: 'simulated-app-secret',
      },
    },
    telegram: {
      // The simulator forgets a webhook when the dev server restarts.
      settings: {uses_polling: true},
      credentials: {bot_token: `${id}:${name}_bot-simulated-secret`},
    },
    marketplace: {
      settings: {client_id: id},
      credentials: {client_secret: 'simulated-client-secret'},
    },
  } satisfies Record<Schemas['ChannelKind'], Connection>;
}

/** Connects a simulated account to the organization's first company. */
export async function connectChannel(
  {admin, companyId}: Organization,
  kind: Schemas['ChannelKind'],
  connection: Connection = buildConnections()[kind],
): Promise<Channel> {
  const channel = await admin.api.post('/channels', {
    body: {company_id: companyId, kind, ...connection},
  });
  return kind === 'marketplace' ? authorizeChannel(admin.api, channel.id) : channel;
}

async function authorizeChannel(api: ApiClient, id: string): Promise<Channel> {
  const {url} = await api.post('/channels/{id}/authorize', {path: {id}});
  await fetch(url);
  return api.get('/channels/{id}', {path: {id}});
}

/** Drives the simulators inside the running dev server that keeps its files in fileDirectory. */
export class ChannelSimulators {
  constructor(private readonly fileDirectory: string) {}

  async deliverMessage(channel: Channel, {filePath, ...message}: InboundMessage): Promise<void> {
    const file = filePath && {
      fileName: path.basename(filePath),
      data: readFileSync(filePath, 'base64'),
    };
    await this.runAction('deliverMessage', {channel, message: {...message, ...file}});
  }

  listMessages(channel: Channel, chatId: string): Promise<OutboundMessage[]> {
    return this.runAction('listMessages', {channel, chatId});
  }

  /** Each call fails one more of the documents that channel sends. */
  async failNextSend(channel: Channel, {isPermanent}: {isPermanent: boolean}): Promise<void> {
    await this.runAction('failNextSend', {channel, isPermanent});
  }

  /** Makes WhatsApp report that it could not deliver a message that it had accepted. */
  async reportFailure(channel: Channel, messageId: string): Promise<void> {
    await this.runAction('reportFailure', {channel, messageId});
  }

  /** Links a new chat to member and returns its id. */
  async linkChat(channel: Channel, member: Member): Promise<string> {
    const kind = channel.kind as Schemas['MessengerKind'];
    const {code} = await member.api.post('/chat-links/codes', {body: {kind}});
    const chatId = generateNumericId();
    await this.deliverMessage(channel, {senderId: chatId, senderName: member.fullName, text: code});

    await waitUntil('the bot answers the link code', async () => {
      const messages = await this.listMessages(channel, chatId);
      return messages.length > 0;
    });
    return chatId;
  }

  private async runAction<Result>(action: string, parameters: object): Promise<Result> {
    const url = readFileSync(path.join(this.fileDirectory, 'simulators.url'), 'utf8');
    const response = await fetch(url, {
      method: 'POST',
      body: JSON.stringify({action, ...parameters}),
    });
    if (!response.ok) {
      throw new Error(`Simulator action ${action} failed: ${await response.text()}`);
    }
    return (await response.json()) as Result;
  }
}
