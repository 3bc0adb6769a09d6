package activity_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/test"
)

func getShares(user *test.User, cursor *string) api.LocationSharePage {
	return test.Decode[api.LocationSharePage](user.Get("/me/location-shares"+formatCursorQuery(cursor)), http.StatusOK)
}

// requireOnlyShare compares everything but the id.
func requireOnlyShare(t *testing.T, user *test.User, expected api.LocationShare) {
	t.Helper()
	shares := getShares(user, nil).Shares
	require.Len(t, shares, 1)
	expected.ID = shares[0].ID
	require.Equal(t, expected, shares[0])
}

func TestCheckInShareNamesItsGroupsAndLabel(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	request := f.NewLocatedCheckInRequest(1, 2, f.Group.ID, f.Ana.CreateGroup(`Club, "{B}"`).ID)
	request.PlaceLabel = new("Home")

	f.Ana.SendCheckIn(request)
	f.Ana.SendCheckIn(request)

	requireOnlyShare(t, f.Ana, api.LocationShare{
		Cause: api.LocationShareCauseCheckIn, At: f.Now(), GroupNames: []string{`Club, "{B}"`, "Flat 4"}, PlaceLabel: new("Home"),
	})
}

func TestOnlyTheUsersOwnCoordinatesCountAsAShare(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)

	f.Ana.CheckIn(f.Group.ID)
	f.Ben.CheckInAt(1, 2, f.Group.ID)

	require.Empty(t, getShares(f.Ana, nil).Shares)
}

func TestResponseShareNamesItsRequester(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	f.Ben.RequestCheck(f.Group.ID, f.Ana)

	f.Ana.CheckInAt(1, 2, f.Group.ID)

	requireOnlyShare(t, f.Ana, api.LocationShare{
		Cause: api.LocationShareCauseCheckResponse, At: f.Now(), GroupNames: []string{"Flat 4"}, RequesterName: new("Ben"),
	})
}

func TestShareOmitsAGroupThatReceivedNoCoordinates(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	f.Ben.RequestCheck(f.Group.ID, f.Ana)

	f.Ana.CheckInAt(1, 2, f.Ana.CreateGroup("Club").ID)

	requireOnlyShare(t, f.Ana, api.LocationShare{Cause: api.LocationShareCauseCheckIn, At: f.Now(), GroupNames: []string{"Club"}})
}

func TestTimeoutShareOutlivesItsRequesterAndGroup(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	check := f.Ben.RequestCheck(f.Group.ID, f.Ana)
	f.Clock.Advance(f.Config.LocationCheckTimeout)
	f.Ana.PostTimeoutShare(check.ID, 1, 2).RequireStatus(http.StatusOK)

	f.Ben.Delete("/me").RequireStatus(http.StatusNoContent)
	f.Ana.LeaveGroup(f.Group.ID)

	requireOnlyShare(t, f.Ana, api.LocationShare{Cause: api.LocationShareCauseTimeoutShare, At: f.Now(), GroupNames: []string{"Flat 4"}})
}

func TestTimeoutShareIsRecordedWhateverIDTheRequesterChose(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	sosID := f.Ana.StartSOS()
	f.Ana.CancelSOS(sosID)
	f.Ben.Post("/location-checks", api.LocationCheckRequest{ID: sosID, GroupID: f.Group.ID, TargetID: f.Ana.ID}).RequireStatus(http.StatusCreated)
	f.Clock.Advance(f.Config.LocationCheckTimeout)

	f.Ana.PostTimeoutShare(sosID, 1, 2).RequireStatus(http.StatusOK)

	require.Equal(t, api.LocationShareCauseTimeoutShare, getShares(f.Ana, nil).Shares[0].Cause)
}

func TestSOSShareHasItsEndAndSeenCount(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	startedAt, sosID := f.Now(), f.Ana.StartSOS()
	f.Ana.AddSOSPoint(sosID, 0, 1, 2)
	f.Ben.RecordSOSReceipt(sosID)
	f.Clock.Advance(time.Minute)

	f.Ana.CancelSOS(sosID)

	requireOnlyShare(t, f.Ana, api.LocationShare{
		Cause: api.LocationShareCauseSOS, At: startedAt, GroupNames: []string{"Flat 4"}, EndedAt: new(f.Now()), SeenCount: new(1),
	})
}

func TestSharesArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	oldestShareAt := f.Now()
	for range 31 {
		f.Ana.CheckInAt(1, 2, f.Group.ID)
		f.Clock.Advance(time.Second)
	}

	firstPage := getShares(f.Ana, nil)
	lastPage := getShares(f.Ana, firstPage.NextCursor)

	require.Len(t, firstPage.Shares, 30)
	require.Len(t, lastPage.Shares, 1)
	require.Equal(t, oldestShareAt, lastPage.Shares[0].At)
	require.Nil(t, lastPage.NextCursor)
}

func TestSOSThatEndsWithoutAPointIsNoShare(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)

	f.Ana.CancelSOS(f.Ana.StartSOS())

	require.Empty(t, getShares(f.Ana, nil).Shares)
}
