package intake

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"hornero/internal/platform/secrets"
)

// deriveChannelKey gives each channel its own key, so that a ciphertext copied to another row is useless.
func (s *Service) deriveChannelKey(channelID uuid.UUID) secrets.Key {
	return secrets.DeriveKey(s.secretKey, "channel_credentials:"+channelID.String())
}

func (s *Service) encryptJSON(channelID uuid.UUID, value any) ([]byte, error) {
	plaintext, err := json.Marshal(value)
	if err != nil {
		return nil, fmt.Errorf("encode %T of channel %s: %w", value, channelID, err)
	}
	return s.deriveChannelKey(channelID).Encrypt(plaintext)
}

func (s *Service) decryptJSON(channelID uuid.UUID, ciphertext []byte, target any) error {
	plaintext, err := s.deriveChannelKey(channelID).Decrypt(ciphertext)
	if err != nil {
		return fmt.Errorf("decrypt credentials with the current SECRET_KEY: %w", err)
	}
	return json.Unmarshal(plaintext, target)
}
