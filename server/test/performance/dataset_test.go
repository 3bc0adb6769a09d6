// Package performance_test counts the queries of the read routes, and holds the benchmarks for
// reads and for the expiry of location checks.
package performance_test

import (
	_ "embed"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/test"
)

//go:embed seed.sql
var seedSQL string

// datasetSize describes the data around one viewer. A group has 5 members, except for the largest.
type datasetSize struct {
	groupCount       int
	viewerGroupCount int
	largestGroupSize int
	checkInCount     int
}

var demoSize = datasetSize{groupCount: 3, viewerGroupCount: 3, largestGroupSize: 5, checkInCount: 300}

type route struct {
	name string
	path string
}

// seedDataset returns the viewer on a new server, and the read routes, aimed at the largest group.
func seedDataset(t testing.TB, size datasetSize) (*test.User, []route) {
	t.Helper()
	server := test.NewServer(t)
	viewer := server.SignIn("Ana")
	require.NoError(t, server.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(t, tx.Exec(`
			CREATE TEMPORARY TABLE dataset (
				viewer_id uuid, now timestamptz, group_count int, viewer_group_count int, largest_group_size int, check_in_count int
			) ON COMMIT DROP`).Error)
		require.NoError(t, tx.Exec("INSERT INTO dataset VALUES (?, ?, ?, ?, ?, ?)",
			viewer.ID, server.Now(), size.groupCount, size.viewerGroupCount, size.largestGroupSize, size.checkInCount).Error)
		return tx.Exec(seedSQL).Error
	}))
	// This is the state in which autovacuum keeps a running database.
	require.NoError(t, server.DB.Exec("VACUUM ANALYZE").Error)

	group := viewer.ListGroups()[0]
	memberID := group.Members[1].UserID
	check := viewer.RequestCheck(group.ID, &test.User{ID: memberID})
	alert := test.Decode[api.SOSAlertList](viewer.Get("/sos"), http.StatusOK).Alerts[0]
	activityCursor := test.Decode[api.ActivityPage](viewer.Get("/activity"), http.StatusOK).NextCursor
	return viewer, []route{
		{"me", "/me"},
		{"sessions", "/me/sessions"},
		{"groups", "/groups"},
		{"group", test.GetGroupPath(group.ID)},
		{"member_check_ins", test.GetHistoryPath(group.ID, memberID)},
		{"location_check", test.GetCheckPath(check.ID)},
		{"activity", "/activity"},
		{"activity_page_2", "/activity?cursor=" + *activityCursor},
		{"location_shares", "/me/location-shares"},
		{"active_alerts", "/sos"},
		{"alert", test.GetSOSPath(alert.ID)},
	}
}
