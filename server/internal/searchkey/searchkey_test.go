package searchkey_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"veldmark/server/internal/searchkey"
)

func TestNormalize(t *testing.T) {
	for name, expected := range map[string]string{
		"N’wanetsi Picnic-Site": "nwanetsi picnic site",
		"a'b‘c’dʼe`f":           "abcdef",
		"Hiëna":                 "hiena",
		"  S30 / S70\u00a0":     "s30 s70",
		"Ｈ４-１":                  "h4 1",
		"…":                     "",
	} {
		assert.Equal(t, expected, searchkey.Normalize(name), name)
	}
}
