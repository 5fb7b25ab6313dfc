package databasetest

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// Proxy forwards connections to PostgreSQL, so that a test can simulate an outage.
type Proxy struct {
	// URL reaches the database through the proxy.
	URL string

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

// StartProxy starts a proxy to databaseURL on a loopback port.
func StartProxy(t *testing.T, databaseURL string) *Proxy {
	t.Helper()
	target, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	proxyURL, err := url.Parse(databaseURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxyURL.Host = listener.Addr().String()
	proxy := &Proxy{URL: proxyURL.String()}
	t.Cleanup(func() {
		listener.Close()
		proxy.SetDown(true)
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forwardConnection(client, target)
		}
	}()
	return proxy
}

// SetDown closes the open connections, and refuses new ones while isDown is true.
func (proxy *Proxy) SetDown(isDown bool) {
	proxy.mutex.Lock()
	defer proxy.mutex.Unlock()
	proxy.isDown = isDown
	for _, connection := range proxy.connections {
		connection.Close()
	}
	proxy.connections = nil
}

func (proxy *Proxy) forwardConnection(client net.Conn, target *pgconn.Config) {
	proxy.mutex.Lock()
	defer proxy.mutex.Unlock()
	if proxy.isDown {
		client.Close()
		return
	}
	server, err := net.Dial(pgconn.NetworkAddress(target.Host, target.Port))
	if err != nil {
		client.Close()
		return
	}
	proxy.connections = append(proxy.connections, client, server)
	go copyAndClose(client, server)
	go copyAndClose(server, client)
}

func copyAndClose(destination, source net.Conn) {
	defer destination.Close()
	_, _ = io.Copy(destination, source)
}
