package roadstats

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"veldmark/server/internal/geo"
)

// randomLines generates random walks with edges of up to 3 km.
var randomLines = rapid.Custom(func(t *rapid.T) orb.LineString {
	steps := rapid.Float64Range(-0.02, 0.02)
	line := orb.LineString{{31.5, -24}}
	for index := range rapid.IntRange(1, 30).Draw(t, "edgeCount") {
		line = append(line, orb.Point{line[index].Lon() + steps.Draw(t, "east"), line[index].Lat() + steps.Draw(t, "north")})
	}
	return line
})

func TestCutLinePreservesLength(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		line := randomLines.Draw(t, "line")

		require.InDelta(t, geo.LengthM(line), geo.LengthM(orb.MultiLineString(cutLine(line))), 0.01)
	})
}

func TestCutLineGivesConsecutiveSegments(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		line := randomLines.Draw(t, "line")

		end := line[0]
		for _, segment := range cutLine(line) {
			require.Equal(t, end, segment[0])
			end = segment[len(segment)-1]
		}
		require.Equal(t, line[len(line)-1], end)
	})
}

func TestCutLineGivesWholeKilometresBeforeLastSegment(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		segments := cutLine(randomLines.Draw(t, "line"))

		for _, segment := range segments[:len(segments)-1] {
			require.InDelta(t, 1000, geo.LengthM(segment), 0.5)
		}
	})
}

func TestCutLineMergesRemainderUnder100M(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		line := randomLines.Draw(t, "line")

		segments := cutLine(line)

		lastLengthM := geo.LengthM(segments[len(segments)-1])
		require.GreaterOrEqual(t, lastLengthM, min(99.5, geo.LengthM(line)))
		require.Less(t, lastLengthM, 1100.5)
	})
}
