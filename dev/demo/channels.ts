import path from 'node:path';

import {buildConnections, ChannelSimulators, connectChannel} from '../server/channels';
import {sampleDirectory} from '../server/LocalServer';
import type {Demo} from './organizations';

export async function seedChannels({server, group, members}: Demo): Promise<void> {
  const simulators = new ChannelSimulators(server.environment.FILE_DIRECTORY);
  const connections = buildConnections('5491155550100', 'laespiga');
  await connectChannel(group, 'marketplace', buildConnections('2450').marketplace);
  await connectChannel(group, 'telegram', connections.telegram);
  const whatsApp = await connectChannel(group, 'whatsapp', connections.whatsapp);
  const mailbox = await connectChannel(group, 'email', connections.email);

  await simulators.linkChat(whatsApp, members.employee);
  await simulators.deliverMessage(whatsApp, {
    senderId: '5491155550177',
    senderName: 'Fletes Ramírez',
    filePath: path.join(sampleDirectory, 'bandeja-whatsapp.pdf'),
  });
  await simulators.deliverMessage(mailbox, {
    senderId: 'ventas@envasesdelplata.example',
    senderName: 'Envases del Plata',
    filePath: path.join(sampleDirectory, 'bandeja-correo.pdf'),
  });
  await simulators.deliverMessage(mailbox, {
    senderId: 'avisos@gasdeloeste.example',
    senderName: 'Gas del Oeste',
    text: 'Tu factura ya está disponible en https://gasdeloeste.example/oficina-virtual',
  });
}
