package secrets

import (
	"crypto/aes"
	"crypto/cipher"
	"fmt"
)

// Encrypt returns plaintext sealed with AES-256-GCM under a random nonce.
func (key Key) Encrypt(plaintext []byte) ([]byte, error) {
	aead, err := key.newAEAD()
	if err != nil {
		return nil, err
	}
	return aead.Seal(nil, nil, plaintext, nil), nil
}

// Decrypt reverses Encrypt. It fails when ciphertext was altered or sealed with another key.
func (key Key) Decrypt(ciphertext []byte) ([]byte, error) {
	aead, err := key.newAEAD()
	if err != nil {
		return nil, err
	}
	return aead.Open(nil, nil, ciphertext, nil)
}

func (key Key) newAEAD() (cipher.AEAD, error) {
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, fmt.Errorf("create AES cipher: %w", err)
	}
	return cipher.NewGCMWithRandomNonce(block)
}
