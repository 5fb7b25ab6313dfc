package httpapi

import (
	"context"
	"unicode/utf8"

	"github.com/gofiber/fiber/v3"
	"github.com/oapi-codegen/runtime/types"

	"veldmark/server/api"
	"veldmark/server/internal/database"
	"veldmark/server/internal/observation"
)

const (
	maxSpeciesIDLength = 100
	maxCursorLength    = 500
	defaultPageLimit   = 500
	maxPageLimit       = 1000
)

func (h *handlers) ListObservations(c fiber.Ctx, params api.ListObservationsParams) error {
	query, err := makePageQuery(params)
	if err != nil {
		return err
	}
	page, err := h.loadPage(c.Context(), query)
	if err != nil {
		return err
	}
	response := api.ObservationPage{Items: make([]api.Observation, len(page.Observations))}
	for index, record := range page.Observations {
		response.Items[index] = api.Observation{
			ID: record.ID, SpeciesID: record.SpeciesID, Lat: record.Lat, Lon: record.Lon,
			ObservedOn: types.Date{Time: record.ObservedOn}, Source: record.Source,
		}
	}
	if page.NextCursor != "" {
		response.NextCursor = &page.NextCursor
	}
	c.Set(fiber.HeaderCacheControl, "no-cache")
	return c.JSON(response)
}

func (h *handlers) loadPage(ctx context.Context, query observation.PageQuery) (observation.Page, error) {
	pack, err := h.Packs.Current()
	if err != nil {
		return observation.Page{}, err
	}
	// A species can become location-sensitive after its observations were stored.
	if pack.Species.IsLocationSensitive(query.SpeciesID) {
		return observation.Page{}, nil
	}
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	return h.observations.ListPage(ctx, query)
}

func makePageQuery(params api.ListObservationsParams) (observation.PageQuery, error) {
	query := observation.PageQuery{SpeciesID: params.SpeciesID, Limit: defaultPageLimit}
	if params.Cursor != nil {
		query.Cursor = *params.Cursor
	}
	if params.Limit != nil {
		query.Limit = *params.Limit
	}
	switch {
	case query.SpeciesID == "" || utf8.RuneCountInString(query.SpeciesID) > maxSpeciesIDLength:
		return query, newHTTPError(fiber.StatusBadRequest, "speciesId must have 1 to %d characters", maxSpeciesIDLength)
	case !database.IsValidText(query.SpeciesID):
		return query, newHTTPError(fiber.StatusBadRequest, "speciesId must be UTF-8 text without NUL")
	case len(query.Cursor) > maxCursorLength:
		return query, newHTTPError(fiber.StatusBadRequest, "cursor must have at most %d characters", maxCursorLength)
	case query.Limit < 1 || query.Limit > maxPageLimit:
		return query, newHTTPError(fiber.StatusBadRequest, "limit must be from 1 to %d, not %d", maxPageLimit, query.Limit)
	default:
		return query, nil
	}
}
