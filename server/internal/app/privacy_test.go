package app_test

import (
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/test"
)

// failEveryWrite makes PostgreSQL refuse each insert and update with an error that quotes the row.
func failEveryWrite(t *testing.T, server *test.Server) {
	require.NoError(t, server.DB.Exec(`
		CREATE FUNCTION quote_row() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM NEW::text::integer; END'`).Error)
	for _, table := range []string{"users", "sessions", "groups", "check_ins", "sos_points"} {
		require.NoError(t, server.DB.Exec("CREATE TRIGGER fail BEFORE INSERT OR UPDATE ON "+table+" FOR EACH ROW EXECUTE FUNCTION quote_row()").Error)
	}
}

// useWholeProduct uses every feature, then repeats the sensitive writes with failing queries. It
// returns every value that must stay private.
func useWholeProduct(t *testing.T, server *test.Server) []string {
	household := server.CreateHousehold()
	ana, ben, group := household.Ana, household.Ben, household.Group
	const tilePath = "/14/5635/9889"
	ana.Get("/tiles" + tilePath)
	ana.Get("/join/" + group.InviteCode).RequireStatus(http.StatusOK)
	ana.Get("/unknown/" + group.InviteCode + "?token=" + ana.Token).RequireStatus(http.StatusNotFound)
	ana.Get("/me/export").RequireStatus(http.StatusOK)
	ana.ConnectSocket().Close()
	sosID := ben.StartSOS()
	ana.Post("/auth/request-code", api.SignInCodeRequest{Email: ana.Email}).RequireStatus(http.StatusNoContent)
	server.DeliverOutbox()

	failEveryWrite(t, server)
	for _, response := range []*test.Response{
		ana.Post("/auth/verify", api.SignInRequest{Email: ana.Email, VerificationCode: server.Mail.GetLastCode(ana.Email)}),
		ana.Patch("/me", api.ProfileRequest{DisplayName: "Anita"}),
		ana.Put("/me/push-registration", api.PushRegistration{Platform: "ios", Token: ana.GetPushToken(), TimeoutShareCapability: "none"}),
		ana.Post("/me/pin/remove", api.PINRemovalRequest{CurrentPINDigest: *test.ComputePINDigest(test.HouseholdPIN)}),
		ana.Patch(test.GetGroupPath(group.ID), api.GroupUpdateRequest{Name: new("Flat 5")}),
		ana.Post("/checkins", server.NewLocatedCheckInRequest(test.AnaLat, test.AnaLng, group.ID)),
		ben.PostSOSPoints(sosID, server.NewSOSPoint(0, test.BenLat, test.BenLng)),
	} {
		response.RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)
	}

	secrets := []string{tilePath, group.InviteCode, *test.ComputePINDigest(test.HouseholdPIN)}
	for _, coordinate := range []float64{test.AnaLat, test.AnaLng, test.BenLat, test.BenLng} {
		secrets = append(secrets, fmt.Sprint(coordinate))
	}
	for _, member := range []*test.User{ana, ben} {
		secrets = append(secrets, member.Email, member.Token, member.GetPushToken())
	}
	return secrets
}

func requireNoSecret(t *testing.T, output string, secrets []string) {
	require.NotEmpty(t, output)
	for _, secret := range secrets {
		require.NotContains(t, output, secret)
	}
}

func TestLogsHoldNoSecretEvenWhenQueriesFail(t *testing.T) {
	server := test.NewServer(t, test.WithSetting("LOG_LEVEL", "debug"))

	secrets := useWholeProduct(t, server)

	logs := server.Logs.String()
	require.Contains(t, logs, "SQLSTATE 22P02")
	requireNoSecret(t, logs, secrets)
	// Six digits can occur by chance in a time, a duration or an id.
	logsWithoutNumbers := regexp.MustCompile(`"(time|requestId|durationUs)":[^,}]+|[0-9a-f-]{36}`).ReplaceAllString(logs, "")
	require.NotRegexp(t, `[0-9]{6}`, logsWithoutNumbers, "a verification code is logged")
}

func TestMemberNeverReceivesAnotherMembersAddress(t *testing.T) {
	household := test.NewServer(t).CreateHousehold()
	ana, ben, groupID := household.Ana, household.Ben, household.Group.ID
	socket := ben.ConnectSocket()
	check, sosID := ana.RequestCheck(groupID, ben), ana.StartSOS()

	received := fmt.Sprintf("%s %v", socket.TakeEvents(), ben.ListMail())
	for _, path := range []string{
		"/groups", test.GetGroupPath(groupID), test.GetHistoryPath(groupID, ana.ID), test.GetCheckPath(check.ID),
		"/sos", test.GetSOSPath(sosID), "/activity", "/me/location-shares", "/me/export",
	} {
		received += string(ben.Get(path).RequireStatus(http.StatusOK).Body)
	}

	require.Contains(t, received, ana.Name)
	require.NotContains(t, received, ana.Email)
}

func TestMetricsHoldNoSecret(t *testing.T) {
	server := test.NewServer(t)

	secrets := useWholeProduct(t, server)

	families, err := server.Metrics.Gather()
	require.NoError(t, err)
	var labelValues []string
	for _, family := range families {
		for _, metric := range family.GetMetric() {
			for _, label := range metric.GetLabel() {
				labelValues = append(labelValues, label.GetValue())
			}
		}
	}
	require.Contains(t, labelValues, "/tiles/:z/:x/:y")
	requireNoSecret(t, strings.Join(labelValues, " "), secrets)
}

func TestPushesHoldNoSecret(t *testing.T) {
	server := test.NewServer(t)

	secrets := useWholeProduct(t, server)

	var userIDs []uuid.UUID
	require.NoError(t, server.DB.Raw("SELECT id FROM users").Scan(&userIDs).Error)
	for _, userID := range userIDs {
		pushes := server.Push.ListSent(userID)
		require.NotEmpty(t, pushes)
		requireNoSecret(t, fmt.Sprint(pushes), secrets)
	}
}
