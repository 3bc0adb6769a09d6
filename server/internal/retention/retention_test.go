package retention_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/model"
	"porchlight/server/test"
)

const coordinateLifetime = 30 * 24 * time.Hour

func TestCheckInLosesItsCoordinatesAfter30Days(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	expected := f.Ana.CheckInAt(51.5, -0.1, f.Group.ID)

	f.Clock.Advance(coordinateLifetime)
	f.RunJobs()
	require.Equal(t, expected, f.Ben.ListCheckIns(f.Group.ID, f.Ana))

	f.Clock.Advance(time.Second)
	f.RunJobs()
	expected[0].Lat, expected[0].Lng = nil, nil
	require.Equal(t, expected, f.Ben.ListCheckIns(f.Group.ID, f.Ana))
}

func TestCurrentPinIsKept(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	f.Ana.CheckInAt(51.5, -0.1, f.Group.ID)
	f.Clock.Advance(2 * coordinateLifetime)

	f.RunJobs()

	require.Equal(t, 51.5, f.Ben.GetMember(f.Group.ID, f.Ana).LastLocation.Lat)
}

func TestOldTrailIsKeptOnlyWhileItsAlertIsActive(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	sosID := f.Ana.StartSOS()
	f.Ana.AddSOSPoint(sosID, 0, 1, 2)
	f.Clock.Advance(2 * coordinateLifetime)
	f.Ana.AddSOSPoint(sosID, 1, 3, 4)

	f.RunJobs()
	points := f.Ben.GetSOS(sosID).Points
	require.Len(t, points, 2)

	f.Ana.CancelSOS(sosID)
	f.RunJobs()
	require.Equal(t, points[1:], f.Ben.GetSOS(sosID).Points)
}

func TestOneRunErasesMoreRowsThanABatchHolds(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	require.NoError(t, f.DB.Exec(`
		INSERT INTO check_ins (id, request_id, group_id, user_id, kind, lat, lng, created_at)
		SELECT gen_random_uuid(), gen_random_uuid(), ?, ?, 'manual', 1, 2, ? FROM generate_series(1, 5001)`,
		f.Group.ID, f.Ana.ID, f.Now().Add(-2*coordinateLifetime)).Error)

	f.RunJobs()

	require.ErrorIs(t, f.DB.Take(&model.CheckIn{}, "lat IS NOT NULL").Error, gorm.ErrRecordNotFound)
}

func TestRowsAreDeletedOnlyOnceExpired(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	f.NewClient("").Post("/auth/request-code", api.SignInCodeRequest{Email: "cleo@example.com"}).RequireStatus(http.StatusNoContent)
	tables := []string{"email_codes", "sessions", "rate_limit_events", "outbox_messages"}

	f.RunJobs()
	for _, table := range tables {
		require.Positive(t, f.CountRows(table), table)
	}

	f.Clock.Advance(400 * 24 * time.Hour)
	f.RunJobs()
	for _, table := range tables {
		require.Zero(t, f.CountRows(table), table)
	}
}
