package main

import (
	"slices"

	"veldmark/server/internal/plantmatch"
)

// result is the response to one query.
type result struct {
	expectedID string
	matches    []plantmatch.Match
}

// countTopRanked counts the results whose expected species is among the first rankCount matches.
func countTopRanked(results []result, rankCount int) int {
	count := 0
	for _, result := range results {
		rank := slices.IndexFunc(result.matches, func(match plantmatch.Match) bool { return match.SpeciesID == result.expectedID })
		if rank >= 0 && rank < rankCount {
			count++
		}
	}
	return count
}

// scoreSummary describes the matches in one range of scores.
type scoreSummary struct {
	// queryCount is the number of queries with at least one such match.
	queryCount               int
	matchCount, correctCount int
	totalScore, maxScore     float64
}

// summariseScores summarises the matches with lowerBound <= score < upperBound.
func summariseScores(results []result, lowerBound, upperBound float64) scoreSummary {
	var summary scoreSummary
	for _, result := range results {
		previousCount := summary.matchCount
		for _, match := range result.matches {
			if match.Score < lowerBound || match.Score >= upperBound {
				continue
			}
			summary.matchCount++
			summary.totalScore += match.Score
			summary.maxScore = max(summary.maxScore, match.Score)
			if match.SpeciesID == result.expectedID {
				summary.correctCount++
			}
		}
		if summary.matchCount > previousCount {
			summary.queryCount++
		}
	}
	return summary
}
