package observation

import (
	"encoding/base64"
	"errors"
	"strings"
	"time"

	"veldmark/server/internal/database"
)

// ErrInvalidCursor means that a cursor did not come from ListPage.
var ErrInvalidCursor = errors.New("cursor must be the nextCursor of an earlier page")

func encodeCursor(last Observation) string {
	return base64.RawURLEncoding.EncodeToString([]byte(last.ObservedOn.Format(time.DateOnly) + " " + last.ID))
}

func decodeCursor(cursor string) (observedOn time.Time, id string, err error) {
	decoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil {
		return time.Time{}, "", ErrInvalidCursor
	}
	dateText, id, _ := strings.Cut(string(decoded), " ")
	observedOn, err = time.Parse(time.DateOnly, dateText)
	if err != nil || id == "" || !database.IsValidText(id) {
		return time.Time{}, "", ErrInvalidCursor
	}
	return observedOn, id, nil
}
