package httpapi_test

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/api"
	"veldmark/server/internal/catalog"
	"veldmark/server/internal/catalog/catalogtest"
	"veldmark/server/internal/database"
	"veldmark/server/internal/database/databasetest"
	"veldmark/server/internal/httpapi"
)

var startTime = time.Date(2026, 4, 23, 10, 0, 0, 0, time.UTC)

// testServer is a Server on a loopback port, with its own pack directory and clock.
type testServer struct {
	t             *testing.T
	url           string
	client        *http.Client
	contract      routers.Router
	packDirectory string
	database      *database.Database
	elapsed       atomic.Int64
	// stop starts a graceful shutdown and returns the result of Serve.
	stop func() error
}

type response struct {
	status int
	header http.Header
	body   []byte
}

func startServerWithDatabase(t *testing.T) *testServer {
	t.Helper()
	return startServer(t, httpapi.Options{Database: databasetest.Open(t, databasetest.Create(t))})
}

// startServer serves pack v1. Without options.Database, PostgreSQL is down.
func startServer(t *testing.T, options httpapi.Options) *testServer {
	t.Helper()
	server := &testServer{t: t, packDirectory: t.TempDir(), client: &http.Client{Transport: &http.Transport{}}}
	document, err := openapi3.NewLoader().LoadFromFile("../../api/openapi.yaml")
	require.NoError(t, err)
	server.contract, err = legacy.NewRouter(document)
	require.NoError(t, err)

	options.Logger = slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelDebug}))
	options.Now = func() time.Time { return startTime.Add(time.Duration(server.elapsed.Load())) }
	if options.Packs == nil {
		catalogtest.Publish(t, server.packDirectory, "v1")
		options.Packs = catalog.NewWatcher(t.Context(), server.packDirectory, options.Logger)
	}
	if options.Database == nil {
		proxy := databasetest.StartProxy(t, "postgres://localhost/unused")
		proxy.SetDown(true)
		options.Database = databasetest.Open(t, proxy.URL)
	}
	server.database = options.Database

	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server.url = "http://" + listener.Addr().String()
	ctx, cancel := context.WithCancel(context.WithoutCancel(t.Context()))
	serveResult := make(chan error, 1)
	go func() { serveResult <- httpapi.NewServer(options).Serve(ctx, listener) }()
	server.stop = sync.OnceValue(func() error {
		server.client.CloseIdleConnections()
		cancel()
		return <-serveResult
	})
	t.Cleanup(func() { assert.NoError(t, server.stop()) })
	return server
}

func (server *testServer) advanceClock(duration time.Duration) {
	server.elapsed.Add(int64(duration))
}

func (server *testServer) insertRow(row any) {
	server.t.Helper()
	require.NoError(server.t, server.database.ORM.Create(row).Error)
}

// get sends a request with headers of the form "Name: value".
func (server *testServer) get(path string, headers ...string) response {
	server.t.Helper()
	return server.sendRequest(http.MethodGet, path, nil, headers...)
}

// sendRequest validates every response against the OpenAPI file, which omits only the pack's files.
func (server *testServer) sendRequest(method, path string, body io.Reader, headers ...string) response {
	t := server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, server.url+path, body)
	require.NoError(t, err)
	for _, header := range headers {
		name, value, _ := strings.Cut(header, ": ")
		request.Header.Set(name, value)
	}
	received, err := server.client.Do(request)
	require.NoError(t, err)
	defer received.Body.Close()
	responseBody, err := io.ReadAll(received.Body)
	require.NoError(t, err)

	if route, _, err := server.contract.FindRoute(request); err != nil {
		require.True(t, strings.HasPrefix(path, "/pack/"), "%s %s is not in the OpenAPI file", method, path)
	} else {
		require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
			RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
			Status:                 received.StatusCode,
			Header:                 received.Header,
			Body:                   io.NopCloser(bytes.NewReader(responseBody)),
			Options:                &openapi3filter.Options{IncludeResponseStatus: true},
		}))
	}
	return response{status: received.StatusCode, header: received.Header, body: responseBody}
}

func decodeBody[T any](t *testing.T, received response, expectedStatus int) T {
	t.Helper()
	require.Equal(t, expectedStatus, received.status, "%s", received.body)
	var decoded T
	require.NoError(t, json.Unmarshal(received.body, &decoded))
	return decoded
}

func assertErrorResponse(t *testing.T, received response, expectedStatus int, expectedMessage string) {
	t.Helper()
	assert.Contains(t, decodeBody[api.ErrorBody](t, received, expectedStatus).Message, expectedMessage)
	assert.Equal(t, "no-store", received.header.Get("Cache-Control"))
}
