// Package searchkey reduces names to the form in which they are compared.
package searchkey

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const apostrophes = "'‘’ʼ`"

// Normalize returns the search key of name, as docs/pack.md defines it.
func Normalize(name string) string {
	key := strings.Map(mapKeyRune, strings.ToLower(norm.NFKD.String(name)))
	return strings.Join(strings.Fields(key), " ")
}

func mapKeyRune(character rune) rune {
	switch {
	case character >= 'a' && character <= 'z', character >= '0' && character <= '9':
		return character
	case unicode.IsMark(character), strings.ContainsRune(apostrophes, character):
		return -1
	default:
		return ' '
	}
}
