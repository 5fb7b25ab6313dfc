package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/buildfixture"
)

func runPackBuild(t *testing.T, data buildfixture.Directory, extraArguments ...string) (stdout, stderr string, err error) {
	t.Helper()
	var outputBuffer, errorBuffer strings.Builder
	command := newPackBuildCommand(buildfixture.Counts)
	command.SetOut(&outputBuffer)
	command.SetErr(&errorBuffer)
	command.SetArgs(append([]string{
		"--content-dir", buildfixture.WriteContent(t).Path, "--data-dir", data.Path, "--output-dir", t.TempDir(),
	}, extraArguments...))
	err = command.ExecuteContext(t.Context())
	return outputBuffer.String(), errorBuffer.String(), err
}

func writeUnlicensedParkData(t *testing.T) buildfixture.Directory {
	t.Helper()
	data := buildfixture.WriteParkData(t)
	data.ReplaceText("dataset.json", `"CC0-1.0"`, "null")
	return data
}

func TestPackBuildPrintsOnlySummaryWithoutTerminal(t *testing.T) {
	stdout, stderr, err := runPackBuild(t, buildfixture.WriteParkData(t))

	require.NoError(t, err)
	assert.Regexp(t, `^\S+reports.csv: 1 records used, 0 duplicate, 0 skipped\nBuilt pack \w{16} in \S+: 22 files, .*\n$`, stdout)
	assert.Empty(t, stderr)
}

func TestPackBuildRejectsUnlicensedSourceByDefault(t *testing.T) {
	_, _, err := runPackBuild(t, writeUnlicensedParkData(t))

	require.ErrorContains(t, err, "license is null")
}

func TestPackBuildWarnsOfAllowedUnlicensedSource(t *testing.T) {
	_, stderr, err := runPackBuild(t, writeUnlicensedParkData(t), "--allow-unlicensed")

	require.NoError(t, err)
	assert.Contains(t, stderr, "Sources without a license: Reports")
}

func TestUnknownPackSubcommandFails(t *testing.T) {
	t.Parallel()
	_, err := newTestCLI(t).run("pack", "biuld")

	assert.ErrorContains(t, err, `unknown command "biuld"`)
}
