package sos_test

import (
	"math"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/test"
)

const maxPointsPerUpload = 200

func TestUploadPublishesItsNewestPointAsStored(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	socket := f.flatmate.ConnectSocket()
	newest := f.NewSOSPoint(1, 51.5000001, -0.1000001)
	newest.AccuracyM, newest.BatteryPercent = new(2000.5), new(0)

	f.sender.PostSOSPoints(sosID, newest, f.NewSOSPoint(0, 51.4, -0.2)).RequireStatus(http.StatusNoContent)

	expectedPoint := api.SOSPoint{
		SequenceNumber: 1, Lat: 51.5000001, Lng: -0.1000001, AccuracyM: new(2000.5), BatteryPercent: new(0), At: f.Now(),
	}
	require.Equal(t, []api.SOSPointEvent{{SOSID: sosID, Point: expectedPoint}},
		test.TakePayloads[api.SOSPointEvent](socket, event.NameSOSPoint))
	require.Equal(t, expectedPoint, f.flatmate.GetSOS(sosID).Points[1])
}

func TestPointReachesTheSendersOtherPhoneButNotTheUploader(t *testing.T) {
	f := newFixture(t)
	sosID, otherPhone := f.sender.StartSOS(), f.sender.SignInAgain()
	uploaderSocket, otherSocket := f.sender.ConnectSocket(), otherPhone.ConnectSocket()

	f.sender.AddSOSPoint(sosID, 0, 51.5, -0.1)

	require.Empty(t, uploaderSocket.TakeEvents())
	require.Equal(t, []event.Name{event.NameSOSPoint}, otherSocket.TakeEvents().ListNames())
}

func TestPointsThatArriveOutOfOrderAreOrderedBySequenceNumber(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()

	for _, sequenceNumber := range []int64{3, 1, 2} {
		f.Clock.Advance(time.Second)
		f.sender.AddSOSPoint(sosID, sequenceNumber, float64(sequenceNumber), 10)
	}

	require.Equal(t, []int64{1, 2, 3}, listSequenceNumbers(f.flatmate.GetSOS(sosID)))
	pin := f.flatmate.GetMember(f.flat.ID, f.sender).LastLocation
	require.Equal(t, 3.0, pin.Lat)
	require.Equal(t, api.LocationSourceSOS, pin.Source)
}

func TestPointStampedAYearAheadDoesNotHoldThePin(t *testing.T) {
	f := newFixture(t)
	sosID, futurePoint := f.sender.StartSOS(), f.NewSOSPoint(0, 1, 10)
	futurePoint.At = f.Now().AddDate(1, 0, 0)
	f.sender.PostSOSPoints(sosID, futurePoint).RequireStatus(http.StatusNoContent)

	f.sender.AddSOSPoint(sosID, 1, 2, 10)

	require.Equal(t, f.Now(), f.flatmate.GetSOS(sosID).Points[0].At)
	require.Equal(t, 2.0, f.flatmate.GetMember(f.flat.ID, f.sender).LastLocation.Lat)
}

func TestQueuedPointsKeepTheirOwnTimesWhateverThePhonesClock(t *testing.T) {
	f := newFixture(t)
	sosID, phoneNow := f.sender.StartSOS(), f.Now().Add(-10*time.Minute)
	lastServerTime := f.Now().Add(-time.Hour)

	f.sender.Post(test.GetSOSPath(sosID)+"/points", api.SOSPointsRequest{SentAt: phoneNow, Points: []api.SOSPointRequest{
		{SequenceNumber: 0, Lat: 1, Lng: 1, At: phoneNow.Add(time.Hour), LastServerTime: &lastServerTime},
		{SequenceNumber: 1, Lat: 1, Lng: 1, At: phoneNow.Add(-15 * time.Second)},
	}}).RequireStatus(http.StatusNoContent)

	points := f.flatmate.GetSOS(sosID).Points
	require.Equal(t, []time.Time{lastServerTime, f.Now().Add(-15 * time.Second)}, []time.Time{points[0].At, points[1].At})
}

func TestTwoThousandPointsWithTwoIdenticalStoreAllButOne(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	points := []api.SOSPointRequest{f.NewSOSPoint(0, 51.5, -0.1)}
	for sequenceNumber := range int64(1999) {
		points = append(points, f.NewSOSPoint(sequenceNumber, 51.5, -0.1))
	}

	for upload := range slices.Chunk(points, maxPointsPerUpload) {
		f.sender.PostSOSPoints(sosID, upload...).RequireStatus(http.StatusNoContent)
	}

	require.Equal(t, 1999, f.CountRows("sos_points"))
	require.Equal(t, []int64{1998}, listSequenceNumbers(listActiveAlerts(f.flatmate)[0]))
}

func TestRepeatedUploadKeepsTheFirstPointAndNotifiesNobody(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	f.sender.AddSOSPoint(sosID, 0, 51.5, -0.1)
	socket := f.flatmate.ConnectSocket()

	f.sender.AddSOSPoint(sosID, 0, 48.8, 2.3)

	require.Empty(t, socket.TakeEvents())
	require.Equal(t, 51.5, f.flatmate.GetSOS(sosID).Points[0].Lat)
}

func TestInvalidPointIsSkippedWithoutFailingItsUpload(t *testing.T) {
	f := newFixture(t)
	sosID, now := f.sender.StartSOS(), f.Now()

	f.sender.PostSOSPoints(sosID,
		api.SOSPointRequest{SequenceNumber: 0, Lat: 1, Lng: 1, At: now},
		api.SOSPointRequest{SequenceNumber: -1, Lat: 1, Lng: 1, At: now},
		api.SOSPointRequest{SequenceNumber: 1 << 60, Lat: 1, Lng: 1, At: now},
		api.SOSPointRequest{SequenceNumber: 1, Lat: 90.1, Lng: 1, At: now},
		api.SOSPointRequest{SequenceNumber: 2, Lat: 1, Lng: -180.1, At: now},
		api.SOSPointRequest{SequenceNumber: 3, Lat: 0, Lng: 0, At: now},
		api.SOSPointRequest{SequenceNumber: 4, Lat: 1, Lng: 1, At: now, AccuracyM: new(-1.0)},
		api.SOSPointRequest{SequenceNumber: 5, Lat: 1, Lng: 1, At: now, BatteryPercent: new(-1)},
		// PostgreSQL would refuse this one, and with it the whole batch.
		api.SOSPointRequest{SequenceNumber: 6, Lat: 1, Lng: 1, At: now, BatteryPercent: new(1 << 40)},
	).RequireStatus(http.StatusNoContent)

	require.Equal(t, []int64{0}, listSequenceNumbers(f.flatmate.GetSOS(sosID)))
}

func TestMalformedPointIsSkippedWithoutFailingItsUpload(t *testing.T) {
	f := newFixture(t)
	sosID, now := f.sender.StartSOS(), f.Now()

	f.sender.Post(test.GetSOSPath(sosID)+"/points", map[string]any{"sentAt": now, "points": []any{
		f.NewSOSPoint(0, 1, 1),
		map[string]any{"sequenceNumber": 1, "lat": nil, "lng": 1, "at": now},
		map[string]any{"sequenceNumber": 2, "lat": "1", "lng": 1, "at": now},
		map[string]any{"sequenceNumber": 3, "lng": 1, "at": now},
		map[string]any{"sequenceNumber": 4, "lat": 1, "lng": 1, "at": "yesterday"},
		map[string]any{"sequenceNumber": 5, "lat": 1, "lng": 1, "at": now, "batteryPercent": 55.5},
		map[string]any{"sequenceNumber": 6, "lat": 1, "lng": 1, "at": now, "batteryPercent": 1e30},
		nil,
		f.NewSOSPoint(7, 1, 1),
	}}).RequireStatus(http.StatusNoContent)

	require.Equal(t, []int64{0, 7}, listSequenceNumbers(f.flatmate.GetSOS(sosID)))
}

func TestUploadWithOnlyMalformedPointsSucceeds(t *testing.T) {
	f := newFixture(t)

	response := f.sender.Post(test.GetSOSPath(f.sender.StartSOS())+"/points", map[string]any{"sentAt": f.Now(), "points": []any{"point"}})

	response.RequireStatus(http.StatusNoContent)
}

func TestUploadWithoutSentAtIsRefusedWhateverItsPoints(t *testing.T) {
	f := newFixture(t)

	response := f.sender.Post(test.GetSOSPath(f.sender.StartSOS())+"/points", map[string]any{"points": []any{"point", f.NewSOSPoint(0, 1, 1)}})

	require.Contains(t, response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Message, "sentAt")
}

func TestUploadWithOnlyInvalidPointsSucceedsAndPublishesNothing(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	socket := f.flatmate.ConnectSocket()

	f.sender.AddSOSPoint(sosID, 0, 0, 0)

	require.Empty(t, socket.TakeEvents())
}

func TestExtremeValidValuesAreStoredAndReadable(t *testing.T) {
	f := newFixture(t)
	sosID, now, firstYear := f.sender.StartSOS(), f.Now(), time.Date(0, 1, 1, 0, 0, 0, 0, time.FixedZone("", 3600))
	points := []api.SOSPointRequest{
		{SequenceNumber: 0, Lat: 51.48, Lng: 0, At: now},
		{SequenceNumber: 1, Lat: 0, Lng: 32.5, At: firstYear},
		{SequenceNumber: 2, Lat: -90, Lng: 180, At: now.AddDate(7000, 0, 0), LastServerTime: &firstYear},
		{SequenceNumber: 1<<53 - 1, Lat: math.SmallestNonzeroFloat64, Lng: -180, At: now, AccuracyM: new(math.MaxFloat64)},
	}

	f.sender.PostSOSPoints(sosID, points...).RequireStatus(http.StatusNoContent)

	require.Len(t, f.flatmate.GetSOS(sosID).Points, len(points))
}

func TestUploadOverItsLimitIsRefused(t *testing.T) {
	f := newFixture(t)
	points := slices.Repeat([]api.SOSPointRequest{f.NewSOSPoint(0, 1, 1)}, maxPointsPerUpload+1)

	f.sender.PostSOSPoints(f.sender.StartSOS(), points...).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	require.Zero(t, f.CountRows("sos_points"))
}

func TestPointsAfterACancelAreRefused(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	f.sender.CancelSOS(sosID)

	f.sender.PostSOSPoints(sosID, f.NewSOSPoint(0, 1, 1)).RequireError(http.StatusConflict, api.ErrorCodeSOSCancelled)

	require.Zero(t, f.CountRows("sos_points"))
}

func TestPointsForAnUnknownOrAnotherUsersAlertAreNotFound(t *testing.T) {
	f := newFixture(t)

	for _, sosID := range []uuid.UUID{uuid.New(), f.sender.StartSOS()} {
		f.flatmate.PostSOSPoints(sosID, f.NewSOSPoint(0, 1, 1)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}

	require.Zero(t, f.CountRows("sos_points"))
}
