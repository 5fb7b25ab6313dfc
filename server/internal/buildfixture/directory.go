// Package buildfixture generates tiny, valid content and park data directories for tests.
package buildfixture

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// Directory is a temporary directory. File names are relative to Path.
type Directory struct {
	Path string
	t    *testing.T
}

// NewDirectory returns an empty directory.
func NewDirectory(t *testing.T) Directory {
	t.Helper()
	return Directory{t.TempDir(), t}
}

// ReadFile returns the content of a file.
func (d Directory) ReadFile(name string) string {
	d.t.Helper()
	data, err := os.ReadFile(filepath.Join(d.Path, name))
	require.NoError(d.t, err)
	return string(data)
}

// WriteFile creates or replaces a file, and creates its parent directories.
func (d Directory) WriteFile(name, data string) {
	d.t.Helper()
	path := filepath.Join(d.Path, name)
	require.NoError(d.t, os.MkdirAll(filepath.Dir(path), 0o750))
	require.NoError(d.t, os.WriteFile(path, []byte(data), 0o600))
}

// AppendText adds text to the end of a file.
func (d Directory) AppendText(name, text string) {
	d.t.Helper()
	d.WriteFile(name, d.ReadFile(name)+text)
}

// ReplaceText replaces the first occurrence of oldText, which the file must contain.
func (d Directory) ReplaceText(name, oldText, newText string) {
	d.t.Helper()
	data := d.ReadFile(name)
	require.Contains(d.t, data, oldText)
	d.WriteFile(name, strings.Replace(data, oldText, newText, 1))
}

// RemovePath removes a file or a directory tree.
func (d Directory) RemovePath(name string) {
	d.t.Helper()
	require.NoError(d.t, os.RemoveAll(filepath.Join(d.Path, name)))
}
