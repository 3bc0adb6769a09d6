package sos_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/sos"
	"porchlight/server/test"
)

// longTrailPointCount is 8 hours at driving speed.
const longTrailPointCount = 40_000

func TestSenderSeesEveryGroupRecipientAndReceipt(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	f.sister.RecordSOSReceipt(sosID)

	alert := f.sender.GetSOS(sosID)

	require.ElementsMatch(t, []uuid.UUID{f.flat.ID, f.family.ID}, alert.GroupIds)
	require.Equal(t, []api.Person{{UserID: f.sister.ID, DisplayName: "Cleo"}, {UserID: f.flatmate.ID, DisplayName: "Ben"}}, alert.Recipients)
	require.Equal(t, []api.SOSReceipt{{SOSID: sosID, ViewerID: f.sister.ID, SeenAt: f.Now()}}, alert.Receipts)
}

func TestReceiverLearnsOnlyTheGroupsAndMembersSharedWithTheSender(t *testing.T) {
	f := newFixture(t)
	f.flatmate.CreateGroup("Without the sender", f.sister)
	sosID := f.sender.StartSOS()
	f.sister.RecordSOSReceipt(sosID)

	for _, alert := range []api.SOSAlert{f.flatmate.GetSOS(sosID), listActiveAlerts(f.flatmate)[0]} {
		require.Equal(t, "Ana", alert.DisplayName)
		require.Equal(t, []uuid.UUID{f.flat.ID}, alert.GroupIds)
		require.Equal(t, []api.Person{{UserID: f.flatmate.ID, DisplayName: "Ben"}}, alert.Recipients)
		require.Empty(t, alert.Receipts)
	}
}

func TestOutsiderAndFormerMemberCannotReadAnAlert(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	f.flatmate.LeaveGroup(f.flat.ID)

	f.SignIn("Dev").Get(test.GetSOSPath(sosID)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	f.flatmate.Get(test.GetSOSPath(sosID)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	require.Empty(t, listActiveAlerts(f.flatmate))
}

func TestNewcomerSeesAnActiveAlert(t *testing.T) {
	f := newFixture(t)
	sosID, newcomer := f.sender.StartSOS(), f.SignIn("Dev")

	newcomer.JoinGroup(f.flat)

	require.Equal(t, api.SOSStateActive, newcomer.GetSOS(sosID).State)
}

func TestListHoldsActiveAlertsWithTheirNewestPoints(t *testing.T) {
	f := newFixture(t)
	f.sender.CancelSOS(f.sender.StartSOS())
	sentID, receivedID := f.sender.StartSOS(), f.sister.StartSOS()
	f.insertTrail(receivedID, 3)

	sequenceNumbersByID := map[uuid.UUID][]int64{}
	for _, alert := range listActiveAlerts(f.sender) {
		sequenceNumbersByID[alert.ID] = listSequenceNumbers(alert)
	}

	require.Equal(t, map[uuid.UUID][]int64{sentID: {}, receivedID: {2}}, sequenceNumbersByID)
}

func TestTrailIsThinnedEvenlyOnlyAboveTheLimit(t *testing.T) {
	f := newFixture(t)
	for _, pointCount := range []int{1, 2, sos.MaxTrailPoints - 1, sos.MaxTrailPoints, sos.MaxTrailPoints + 1, longTrailPointCount} {
		sosID := f.sender.StartSOS()
		f.insertTrail(sosID, pointCount)

		trail := listSequenceNumbers(f.flatmate.GetSOS(sosID))

		require.Len(t, trail, min(pointCount, sos.MaxTrailPoints))
		require.True(t, slices.IsSorted(trail))
		require.EqualValues(t, 0, trail[0])
		require.EqualValues(t, pointCount-1, trail[len(trail)-1])
		require.InDelta(t, pointCount/2, trail[len(trail)/2], float64(pointCount)/sos.MaxTrailPoints+1)
		f.sender.CancelSOS(sosID)
	}
}

func BenchmarkGetAlertWithLongTrail(b *testing.B) {
	f := newFixture(b)
	sosID := f.sender.StartSOS()
	f.insertTrail(sosID, longTrailPointCount)
	require.NoError(b, f.DB.Exec("ANALYZE sos_points").Error)
	service := sos.NewService(f.DB, nil, f.Scheduler)

	for b.Loop() {
		_, err := service.Get(b.Context(), sosID, f.flatmate.ID)
		require.NoError(b, err)
	}
}

func TestReadThatOverlapsALeaveHoldsNoLaterPoint(t *testing.T) {
	for name, getPath := range map[string]func(sosID uuid.UUID) string{
		"one alert":     test.GetSOSPath,
		"active alerts": func(uuid.UUID) string { return "/sos" },
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			sosID := f.sender.StartSOS()
			tx := f.beginTransaction("LOCK TABLE sos_points")
			responses := f.sendUntilBlocked(func() *test.Response { return f.flatmate.Get(getPath(sosID)) })

			f.flatmate.LeaveGroup(f.flat.ID)
			require.NoError(t, tx.Exec("INSERT INTO sos_points (sos_id, sequence_number, lat, lng, at) VALUES (?, 0, 1, 1, now())", sosID).Error)
			require.NoError(t, tx.Commit().Error)

			require.Contains(t, string((<-responses).RequireStatus(http.StatusOK).Body), `"points":[]`)
		})
	}
}
