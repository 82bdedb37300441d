package intake

import (
	"cmp"
	"context"
	"log/slog"

	"hornero/api/documentsapi"
	"hornero/internal/intake/db"
)

const (
	replyReceived    = "Recibimos tu comprobante. ¡Gracias!"
	replyHelp        = "Hola. Por acá recibimos facturas: mandalas en PDF o en una foto."
	replyUnusable    = "No pudimos usar lo que mandaste. Enviá la factura en PDF o en una foto."
	replyLinked      = "Listo: tu chat quedó vinculado. Por acá te van a llegar tus recibos de sueldo."
	replyInvalidCode = "Ese código no es válido o ya venció. Pedí otro en Hornero, en Ajustes."
)

var failureReplies = map[documentsapi.DocumentFailure]string{
	documentsapi.DocumentFailureFileTooLarge:      "El archivo supera los 20 MB. Mandá uno más liviano.",
	documentsapi.DocumentFailureLinkOnly:          "No abrimos enlaces. Descargá la factura y mandala en PDF.",
	documentsapi.DocumentFailureDownloadFailed:    "No pudimos descargar tu archivo. Mandalo de nuevo.",
	documentsapi.DocumentFailureSenderRateLimited: "Mandaste demasiados mensajes. Reenviá mañana este y los siguientes.",
}

// chooseReply returns the acknowledgement of a message that gave storedFiles, or "" when it gets none.
func chooseReply(channel db.Channel, storedFiles []storedFile) string {
	if !isMessenger(channel.Kind) || channel.Settings.OmitsReplies {
		return ""
	}
	if len(storedFiles) == 0 {
		return replyHelp
	}
	for _, file := range storedFiles {
		if file.Failure != "" {
			return cmp.Or(failureReplies[file.Failure], replyUnusable)
		}
	}
	return replyReceived
}

// sendReply only logs a failure: the message is already processed, and a retry could send the reply twice.
func (s *Service) sendReply(ctx context.Context, message pendingMessage, text string) {
	c, err := s.decryptChannel(message.channel)
	if err == nil {
		err = s.newChatClient(c).SendText(ctx, message.content.ChatID, text)
	}
	if err != nil {
		slog.Warn("send reply", "channel_id", message.channel.ID, "error", err)
	}
}
