package contentdb

import (
	"github.com/paulmach/orb"

	"veldmark/server/internal/content"
	"veldmark/server/internal/geo"
	"veldmark/server/internal/searchkey"
	"veldmark/server/internal/sqlitefile"
)

// prideBufferM is how far a pride's outline extends beyond its anchors.
const prideBufferM = 2500

func buildGazetteerTables(entries *content.Content) []sqlitefile.Table {
	return []sqlitefile.Table{
		sqlitefile.NewTable("places", entries.Places, buildPlaceRow),
		sqlitefile.NewTable("field_notes", entries.FieldNotes, buildFieldNoteRow),
		sqlitefile.NewTable("lion_prides", entries.Prides, buildPrideRow),
		buildGateTimeTable(entries.GateTimes),
	}
}

func buildPlaceRow(place content.Place) sqlitefile.Row {
	return sqlitefile.Row{
		"id":             place.ID,
		"name":           place.Name,
		"type":           place.Type,
		"label":          encodeOptional(place.Label),
		"lat":            roundCoordinate(place.Lat),
		"lon":            roundCoordinate(place.Lon),
		"facilities":     encodeList(place.Facilities),
		"access_note":    encodeOptional(place.AccessNote),
		"name_meaning":   encodeOptional(place.NameMeaning.Text),
		"name_language":  encodeOptional(place.NameMeaning.Language),
		"name_source":    encodeOptional(place.NameMeaning.Source),
		"history_note":   encodeOptional(place.History.Text),
		"history_source": encodeOptional(place.History.Source),
		"sort_key":       searchkey.Normalize(place.Name),
		"search_keys":    encodeSearchKeys(append([]string{place.Name}, place.OtherNames...)),
		"meaning_key":    searchkey.Normalize(place.NameMeaning.Text),
	}
}

func buildFieldNoteRow(note content.FieldNote) sqlitefile.Row {
	return sqlitefile.Row{
		"id":          note.ID,
		"title":       note.Title,
		"body":        note.Body,
		"lat":         roundCoordinate(note.Lat),
		"lon":         roundCoordinate(note.Lon),
		"radius_m":    note.RadiusM,
		"place_id":    encodeOptional(note.PlaceID),
		"species_ids": encodeList(note.SpeciesIDs),
	}
}

func buildPrideRow(pride content.Pride) sqlitefile.Row {
	anchors := make(orb.MultiPoint, len(pride.Anchors))
	for index, anchor := range pride.Anchors {
		anchors[index] = anchor.Point()
	}
	return sqlitefile.Row{
		"id":         pride.ID,
		"name":       pride.Name,
		"polygon":    encodeGeometry(geo.BuildOutline(anchors, prideBufferM)),
		"notes":      pride.Notes,
		"source":     pride.Source,
		"updated_at": pride.UpdatedAt,
	}
}

func buildGateTimeTable(gateTimes []content.GateTimes) sqlitefile.Table {
	var rows []sqlitefile.Row
	for _, times := range gateTimes {
		for _, month := range times.Months {
			rows = append(rows, sqlitefile.Row{
				"month":          month,
				"entrance_opens": times.EntranceOpens,
				"camp_opens":     times.CampOpens,
				"closes":         times.Closes,
			})
		}
	}
	return sqlitefile.NewTableFromRows("gate_times", rows)
}
