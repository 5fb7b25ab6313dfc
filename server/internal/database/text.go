package database

import (
	"strings"
	"unicode/utf8"
)

// IsValidText reports whether PostgreSQL accepts value as text.
func IsValidText(value string) bool {
	return utf8.ValidString(value) && !strings.ContainsRune(value, 0)
}
