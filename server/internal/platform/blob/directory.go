package blob

import (
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"
)

// DirectoryStore keeps each file under a root directory.
type DirectoryStore struct {
	root string
}

// NewDirectoryStore creates root if it is missing.
func NewDirectoryStore(root string) (*DirectoryStore, error) {
	if err := os.MkdirAll(root, 0o700); err != nil {
		return nil, fmt.Errorf("create FILE_DIRECTORY: %w", err)
	}
	return &DirectoryStore{root: root}, nil
}

// Put returns after data is on disk, because the caller then commits a row that refers to it.
func (s *DirectoryStore) Put(_ context.Context, key, _ string, data []byte) error {
	path := s.getPath(key)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	if err := os.WriteFile(path, data, 0o600); err != nil {
		return err
	}
	return errors.Join(syncPath(path), syncPath(filepath.Dir(path)), syncPath(s.root))
}

// Get implements Store.
func (s *DirectoryStore) Get(_ context.Context, key string) ([]byte, error) {
	return os.ReadFile(s.getPath(key))
}

// getPath spreads files over subdirectories named after the random end of key.
func (s *DirectoryStore) getPath(key string) string {
	return filepath.Join(s.root, key[len(key)-2:], key)
}

func syncPath(path string) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(file.Sync(), file.Close())
}
