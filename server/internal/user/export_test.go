package user_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/test"
)

func TestExportHoldsEveryRecordOfTheUser(t *testing.T) {
	ana := test.NewServer(t).CreateHousehold().Ana

	records := test.Decode[api.AccountExport](ana.Get("/me/export"), http.StatusOK).Records

	countsByKind := map[string]int{}
	for kind, recordsOfKind := range records {
		countsByKind[kind] = len(recordsOfKind)
	}
	require.Equal(t, map[string]int{
		"account": 1, "photos": 1, "sessions": 1, "signIns": 1, "memberships": 1, "checkIns": 2, "locationChecks": 2,
		"nudges": 2, "locationShares": 3, "sosAlerts": 1, "sosPoints": 1, "sosReceipts": 2,
	}, countsByKind)
	require.Equal(t, ana.Email, records["account"][0]["email"])
	require.Equal(t, "Flat 4", records["memberships"][0]["groupName"])
	require.Equal(t, test.AnaLat, records["sosPoints"][0]["lat"])
}

// A new table fails this test until it is exported, or is listed here as holding no record of a user's.
func TestExportAccountsForEveryTable(t *testing.T) {
	server := test.NewServer(t)
	bookkeepingTables := []string{
		"check_in_requests", "email_codes", "goose_db_version", "outbox_messages", "rate_limit_events",
		"sos_mail_recipients", "sos_resumes",
	}
	exportedTables := []string{
		"check_ins", "groups", "location_checks", "location_shares", "memberships", "nudges", "photos",
		"sessions", "sign_ins", "sos_alerts", "sos_points", "sos_receipts", "users",
	}

	for table := range server.DumpTables() {
		require.Contains(t, append(exportedTables, bookkeepingTables...), table)
	}
}

func TestExportHoldsNoSecretAndNothingPrivateOfAnotherMember(t *testing.T) {
	household := test.NewServer(t).CreateHousehold()
	const bcryptPrefix = "$2a$"

	export := string(household.Ana.Get("/me/export").RequireStatus(http.StatusOK).Body)

	for _, value := range []any{test.BenLat, test.BenLng, household.Ben.Email, household.Ana.GetPushToken(), household.Group.InviteCode, bcryptPrefix} {
		require.NotContains(t, export, fmt.Sprint(value))
	}
}
