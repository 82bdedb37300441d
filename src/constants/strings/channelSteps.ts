const es = {
  email: [
    'Usá una casilla solo para facturas. Hornero lee los mensajes de los últimos 7 días y los nuevos, sin borrarlos ni marcarlos.',
    'En Gmail, activá la verificación en dos pasos y creá una contraseña de aplicación. El servidor es imap.gmail.com.',
    'Con otro proveedor, buscá el servidor IMAP en su ayuda. Outlook y Microsoft 365 no aceptan contraseñas: reenviá ese correo a otra casilla.',
  ],
  whatsapp: [
    'En developers.facebook.com, creá una app con el producto WhatsApp y agregá tu número.',
    'En Configuración de la API, copiá los identificadores del número y de la cuenta.',
    'En business.facebook.com, creá un usuario del sistema y generale un token sin vencimiento, con los dos permisos de WhatsApp.',
    'En Configuración de la app, copiá la clave secreta.',
    'Para enviar recibos de sueldo, creá una plantilla de utilidad con un documento como encabezado y una variable, el período, en el texto.',
  ],
  webhook: [
    'En tu app de Meta, abrí WhatsApp, Configuración, y pegá estos dos datos.',
    'Suscribite al campo «messages» y publicá la app.',
    'Mandale un mensaje al número: tiene que aparecer arriba como último mensaje.',
  ],
  telegram: [
    'En Telegram, abrí el chat con @BotFather y mandale /newbot.',
    'Elegí el nombre y el usuario del bot.',
    'Pegá acá el token que te responde.',
  ],
  marketplace: [
    'En developers.mercadolibre.com.ar, creá una aplicación con la cuenta principal de la empresa.',
    'Activá el acceso offline y la lectura de órdenes y de facturación.',
    'Cargale la dirección de abajo como URI de redirect.',
    'Pegá acá su App ID y su clave secreta. En el paso siguiente autorizás la cuenta.',
  ],
};

const en: typeof es = {
  email: [
    'Use a mailbox just for invoices. Hornero reads the messages of the last 7 days and new ones, without deleting or marking them.',
    'In Gmail, turn on 2-Step Verification and create an app password. The server is imap.gmail.com.',
    'With another provider, look up its IMAP server. Outlook and Microsoft 365 do not accept passwords: forward that mail to another mailbox.',
  ],
  whatsapp: [
    'At developers.facebook.com, create an app with the WhatsApp product and add your number.',
    'In API Setup, copy the IDs of the number and the account.',
    'At business.facebook.com, create a system user and give it a token that never expires, with both WhatsApp permissions.',
    'In App settings, copy the app secret.',
    'To send pay stubs, create a utility template with a document header and one variable, the period, in its text.',
  ],
  webhook: [
    'In your Meta app, open WhatsApp, Configuration, and paste these two values.',
    'Subscribe to the "messages" field and publish the app.',
    'Send a message to the number: it should show above as the last message.',
  ],
  telegram: [
    'In Telegram, open the chat with @BotFather and send /newbot.',
    "Choose the bot's name and username.",
    'Paste here the token that it replies with.',
  ],
  marketplace: [
    "At developers.mercadolibre.com.ar, create an application with the company's main account.",
    'Turn on offline access and read access to orders and billing.',
    'Enter the address below as its redirect URI.',
    'Paste its App ID and secret key here. You authorize the account in the next step.',
  ],
};

export const channelSteps = {es, en};
