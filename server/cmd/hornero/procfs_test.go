package main

import (
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/prometheus/procfs"
	"github.com/stretchr/testify/require"
)

// clockTick is the unit of the times in /proc.
const clockTick = 10 * time.Millisecond

// findPostmasterID returns the parent of PostgreSQL's processes, which must run on this Linux host.
func (i *installation) findPostmasterID(b *testing.B) int {
	connection, err := pgx.Connect(b.Context(), i.databaseURL)
	require.NoError(b, err)
	defer connection.Close(b.Context())

	backend, err := procfs.NewProc(int(connection.PgConn().PID()))
	require.NoError(b, err)
	stat, err := backend.Stat()
	require.NoError(b, err)
	return stat.PPID
}

// readCPUTime returns the user and system time of processID and of its running and exited children.
func readCPUTime(b *testing.B, processID int) (total time.Duration) {
	processes, err := procfs.AllProcs()
	require.NoError(b, err)
	for _, process := range processes {
		// Stat fails for a process that has exited since it was listed.
		if stat, err := process.Stat(); err == nil && (stat.PID == processID || stat.PPID == processID) {
			total += time.Duration(int(stat.UTime+stat.STime)+stat.CUTime+stat.CSTime) * clockTick
		}
	}
	return total
}

// reportMemory reports the peak resident size, and the part of the current one that no file backs.
func reportMemory(b *testing.B, processID int) {
	process, err := procfs.NewProc(processID)
	require.NoError(b, err)
	status, err := process.NewStatus()
	require.NoError(b, err)
	b.ReportMetric(float64(status.VmHWM)/1e6, "peak-MB")
	b.ReportMetric(float64(status.RssAnon)/1e6, "private-MB")
}
