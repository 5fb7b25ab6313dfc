package httpapi_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/api"
	"veldmark/server/internal/catalog/catalogtest"
	"veldmark/server/internal/httpapi"
	"veldmark/server/internal/observation"
)

const emptyPage = `{"items": [], "nextCursor": null}`

func makeLionObservation(id string, year int) *observation.Observation {
	return &observation.Observation{
		ID: id, SpeciesID: "lion", Lat: -24.9, Lon: 31.5, ObservedOn: time.Date(year, 3, 2, 0, 0, 0, 0, time.UTC), Source: "survey",
	}
}

func TestCursorOfLongestIDLeadsToNextPage(t *testing.T) {
	t.Parallel()
	server := startServerWithDatabase(t)
	server.insertRow(makeLionObservation("survey:1", 2020))
	server.insertRow(makeLionObservation(strings.Repeat("x", observation.MaxSourceBytes+1+observation.MaxRecordIDBytes), 2021))

	firstPage := decodeBody[api.ObservationPage](t, server.get("/observations?speciesId=lion&limit=1"), http.StatusOK)
	require.NotNil(t, firstPage.NextCursor)
	received := server.get("/observations?speciesId=lion&limit=1&cursor=" + *firstPage.NextCursor)

	assert.JSONEq(t, `{"nextCursor": null, "items": [{"id": "survey:1", "speciesId": "lion", "lat": -24.9, "lon": 31.5,
		"observedOn": "2020-03-02", "source": "survey"}]}`, string(received.body))
}

func TestObservationsTreatSpeciesIDAsText(t *testing.T) {
	t.Parallel()
	server := startServerWithDatabase(t)
	server.insertRow(makeLionObservation("survey:1", 2020))

	assert.JSONEq(t, emptyPage, string(server.get("/observations?speciesId="+url.QueryEscape("' OR ''='")).body))
}

func TestObservationsOmitSpeciesThatBecameSensitive(t *testing.T) {
	t.Parallel()
	server := startServerWithDatabase(t)
	server.insertRow(makeLionObservation("survey:1", 2020))

	catalogtest.Publish(t, server.packDirectory, "v2", catalogtest.MakeLionSensitive)
	server.get(manifestPath)

	assert.JSONEq(t, emptyPage, string(server.get("/observations?speciesId=lion").body))
}

func TestObservationsRefuseInvalidParameters(t *testing.T) {
	t.Parallel()
	server := startServer(t, httpapi.Options{})
	for _, testCase := range []struct{ query, expected string }{
		{"", "speciesId"},
		{"speciesId=", "speciesId"},
		{"speciesId=" + strings.Repeat("a", 101), "speciesId must have 1 to 100 characters"},
		{"speciesId=%00", "speciesId must be UTF-8 text"},
		{"speciesId=%FF", "speciesId must be UTF-8 text"},
		{"speciesId=lion&limit=0", "limit must be from 1 to 1000"},
		{"speciesId=lion&limit=1001", "limit must be from 1 to 1000"},
		{"speciesId=lion&limit=all", "limit"},
		{"speciesId=lion&cursor=abc", "cursor must be the nextCursor of an earlier page"},
		{"speciesId=lion&cursor=" + strings.Repeat("a", 501), "cursor must have at most 500 characters"},
	} {
		assertErrorResponse(t, server.get("/observations?"+testCase.query), http.StatusBadRequest, testCase.expected)
	}
}
