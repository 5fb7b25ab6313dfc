package config_test

import (
	"log/slog"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/config"
)

func TestParseReadsEveryVariable(t *testing.T) {
	settings, err := config.Parse([]string{
		"DATABASE_URL=postgres://localhost/other?sslmode=require", "PACK_DIR=/srv/pack", "LISTEN_ADDRESS=127.0.0.1:9000",
		"TRUSTED_PROXIES=10.0.0.0/8,::1/128", "LOG_LEVEL=debug",
	})

	require.NoError(t, err)
	assert.Equal(t, config.Config{
		DatabaseURL: "postgres://localhost/other?sslmode=require", PackDirectory: "/srv/pack", ListenAddress: "127.0.0.1:9000",
		TrustedProxies: []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8"), netip.MustParsePrefix("::1/128")},
		LogLevel:       slog.LevelDebug,
	}, settings)
}

func TestParseRefusesInvalidProxyRange(t *testing.T) {
	_, err := config.Parse([]string{"TRUSTED_PROXIES=everyone"})

	assert.ErrorContains(t, err, "everyone")
}
