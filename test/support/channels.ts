import type {Member} from '../../dev/server/accounts';
import {ChannelSimulators} from '../../dev/server/channels';
import type {Schemas} from '../../src/api/types';
import {getScratchServer} from './scratchServer';

export {connectChannel} from '../../dev/server/channels';

export function getSimulators() {
  return new ChannelSimulators(getScratchServer().environment.FILE_DIRECTORY);
}

/** Links a new chat of a WhatsApp or Telegram channel to member. */
export async function linkChat(channel: Schemas['Channel'], member: Member) {
  const id = await getSimulators().linkChat(channel, member);

  /** Returns the documents that the chat has received, oldest first, with their bytes. */
  async function listDocuments() {
    const messages = await getSimulators().listMessages(channel, id);
    return messages.flatMap(({data, ...message}) =>
      data === null ? [] : [{...message, data: Buffer.from(data, 'base64')}],
    );
  }

  return {id, listDocuments};
}
