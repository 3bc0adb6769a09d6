package user

import (
	"context"
	"database/sql"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/query"
)

const exportFormatVersion = 1

// exportQueriesByKind select the user's own rows. Tables with a secret name their columns.
var exportQueriesByKind = map[string]string{
	"account": `SELECT id, email, display_name, pin_hash IS NOT NULL AS has_pin, locations_removed_at, created_at
		FROM users WHERE id = @userID`,
	"photos": `SELECT translate(encode(jpeg, 'base64'), E'\n', '') AS jpeg_base64 FROM photos WHERE user_id = @userID`,
	"sessions": `SELECT id, device_name, is_main_phone, push_platform, timeout_share_capability, created_at, last_used_at, expires_at
		FROM sessions WHERE user_id = @userID ORDER BY created_at`,
	"signIns": `SELECT * FROM sign_ins WHERE user_id = @userID ORDER BY created_at`,
	// A former member does not learn what the group is called now.
	"memberships": `SELECT memberships.*, groups.name AS group_name
		FROM memberships LEFT JOIN groups ON groups.id = group_id AND status = 'active'
		WHERE user_id = @userID ORDER BY joined_at`,
	"checkIns":       `SELECT * FROM check_ins WHERE user_id = @userID ORDER BY created_at`,
	"locationChecks": `SELECT * FROM location_checks WHERE requester_id = @userID OR target_id = @userID ORDER BY created_at`,
	"nudges":         `SELECT * FROM nudges WHERE from_id = @userID OR to_id = @userID ORDER BY created_at`,
	"locationShares": `SELECT * FROM location_shares WHERE user_id = @userID ORDER BY created_at`,
	"sosAlerts":      `SELECT * FROM sos_alerts WHERE user_id = @userID ORDER BY started_at`,
	"sosPoints": `SELECT sos_points.* FROM sos_points JOIN sos_alerts ON sos_alerts.id = sos_id
		WHERE user_id = @userID ORDER BY started_at, sequence_number`,
	"sosReceipts": `SELECT * FROM sos_receipts
		WHERE viewer_id = @userID OR sos_id IN (SELECT id FROM sos_alerts WHERE user_id = @userID) ORDER BY seen_at`,
}

// Export returns every record of userID's from one snapshot, with no secret and with no other
// member's coordinates or address.
func (s *Service) Export(ctx context.Context, userID uuid.UUID) (api.AccountExport, error) {
	return query.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) (api.AccountExport, error) {
		recordsByKind := make(map[string][]map[string]any, len(exportQueriesByKind))
		for kind, statement := range exportQueriesByKind {
			records, err := readRecords(tx, statement, userID)
			if err != nil {
				return api.AccountExport{}, fmt.Errorf("export %s of user %s: %w", kind, userID, err)
			}
			recordsByKind[kind] = records
		}
		return api.AccountExport{FormatVersion: exportFormatVersion, ExportedAt: tx.NowFunc(), Records: recordsByKind}, nil
	})
}

func readRecords(tx *gorm.DB, statement string, userID uuid.UUID) ([]map[string]any, error) {
	var encodedRows []string
	err := tx.Raw("SELECT to_json(record) FROM ("+statement+") AS record", sql.Named("userID", userID)).Scan(&encodedRows).Error
	if err != nil {
		return nil, err
	}
	records := make([]map[string]any, len(encodedRows))
	for index, encodedRow := range encodedRows {
		var valuesByColumn map[string]json.RawMessage
		if err := json.Unmarshal([]byte(encodedRow), &valuesByColumn); err != nil {
			return nil, err
		}
		records[index] = make(map[string]any, len(valuesByColumn))
		for column, value := range valuesByColumn {
			records[index][convertToCamelCase(column)] = value
		}
	}
	return records, nil
}

func convertToCamelCase(column string) string {
	words := strings.Split(column, "_")
	for index := 1; index < len(words); index++ {
		words[index] = strings.ToUpper(words[index][:1]) + words[index][1:]
	}
	return strings.Join(words, "")
}
