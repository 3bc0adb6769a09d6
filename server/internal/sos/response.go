package sos

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/model"
)

// participant is the sender or a receiver of an alert, with the receiver's receipt if there is one.
type participant struct {
	SOSID       uuid.UUID `gorm:"column:sos_id"`
	UserID      uuid.UUID
	DisplayName string
	PhotoID     *uuid.UUID
	SeenAt      *time.Time
	ReplyType   *api.SOSReplyType
}

// buildResponses returns alerts, which findVisibleAlerts found for viewerID, without their points.
func buildResponses(tx *gorm.DB, alerts []model.SOSAlert, viewerID uuid.UUID) ([]api.SOSAlert, error) {
	participantsBySOSID, err := findParticipants(tx, model.CollectSOSIDs(alerts), viewerID)
	if err != nil {
		return nil, err
	}
	responses := make([]api.SOSAlert, len(alerts))
	for index, alert := range alerts {
		responses[index] = buildResponse(alert, participantsBySOSID[alert.ID])
	}
	return responses, nil
}

func buildResponse(alert model.SOSAlert, participants []participant) api.SOSAlert {
	response := api.SOSAlert{
		ID: alert.ID, UserID: alert.UserID, GroupIds: alert.GroupIDs, State: alert.State,
		StartedAt: alert.StartedAt, AlertedAt: alert.AlertedAt,
		CancelledAt: alert.CancelledAt, CancelReason: alert.CancelReason,
		Points: []api.SOSPoint{}, Recipients: []api.Person{}, Receipts: []api.SOSReceipt{},
	}
	for _, person := range participants {
		if person.UserID == alert.UserID {
			response.DisplayName, response.PhotoID = person.DisplayName, person.PhotoID
			continue
		}
		response.Recipients = append(response.Recipients,
			api.Person{UserID: person.UserID, DisplayName: person.DisplayName, PhotoID: person.PhotoID})
		if person.SeenAt != nil {
			response.Receipts = append(response.Receipts,
				api.SOSReceipt{SOSID: alert.ID, ViewerID: person.UserID, SeenAt: *person.SeenAt, ReplyType: person.ReplyType})
		}
	}
	return response
}

// findParticipants returns, by alert id, the sender and the members of the alert's groups that
// viewerID is in. Those who have seen the alert come first, in that order, then the rest by name.
func findParticipants(tx *gorm.DB, sosIDs model.UUIDArray, viewerID uuid.UUID) (map[uuid.UUID][]participant, error) {
	var participants []participant
	err := tx.Raw(`
		SELECT alert.id AS sos_id, users.id AS user_id, users.display_name, users.photo_id,
			receipt.seen_at, receipt.reply_type
		FROM sos_alerts AS alert
		CROSS JOIN LATERAL (
			SELECT alert.user_id
			UNION
			SELECT fellow.user_id
			FROM memberships AS own
			JOIN memberships AS fellow ON fellow.group_id = own.group_id AND fellow.status = 'active'
			WHERE own.user_id = ? AND own.status = 'active' AND own.group_id = ANY (alert.group_ids)
		) AS participant
		JOIN users ON users.id = participant.user_id
		LEFT JOIN sos_receipts AS receipt ON receipt.sos_id = alert.id AND receipt.viewer_id = users.id
		WHERE alert.id = ANY (?)
		ORDER BY receipt.seen_at, users.display_name, users.id`, viewerID, sosIDs).Find(&participants).Error
	if err != nil {
		return nil, fmt.Errorf("read participants of %d SOS alerts: %w", len(sosIDs), err)
	}
	participantsBySOSID := make(map[uuid.UUID][]participant, len(sosIDs))
	for _, person := range participants {
		participantsBySOSID[person.SOSID] = append(participantsBySOSID[person.SOSID], person)
	}
	return participantsBySOSID, nil
}
