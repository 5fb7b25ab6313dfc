package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"veldmark/server/internal/plantmatch"
)

var (
	testMatches = []plantmatch.Match{{SpeciesID: "aloe", Score: 0.5}, {SpeciesID: "baobab", Score: 0.25}, {SpeciesID: "fig", Score: 0.125}}
	testResults = []result{{"aloe", testMatches}, {"baobab", testMatches}, {"marula", nil}}
)

func TestCountTopRankedStopsAtRankCount(t *testing.T) {
	assert.Equal(t, 1, countTopRanked(testResults, 1))
	assert.Equal(t, 2, countTopRanked(testResults, 5))
}

func TestSummariseScoresUsesHalfOpenRange(t *testing.T) {
	expected := scoreSummary{queryCount: 2, matchCount: 4, correctCount: 1, totalScore: 0.75, maxScore: 0.25}

	assert.Equal(t, expected, summariseScores(testResults, 0.125, 0.5))
}
