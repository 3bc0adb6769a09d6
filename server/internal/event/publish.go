package event

import (
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// PublishToGroups sends an event to the members of groupIDs when tx commits. All of them receive
// the same payload.
func PublishToGroups(tx *gorm.DB, name Name, payload any, groupIDs ...uuid.UUID) error {
	if len(groupIDs) == 0 {
		return nil
	}
	return PublishToUserAndGroups(tx, name, payload, uuid.Nil, groupIDs)
}

// PublishToUser sends an event to every socket of userID when tx commits.
func PublishToUser(tx *gorm.DB, name Name, payload any, userID uuid.UUID) error {
	return PublishToUserAndGroups(tx, name, payload, userID, nil)
}

// PublishToUserAndGroups sends an event to userID and to the members of groupIDs when tx commits.
// A socket receives it once per MaxGroupsPerNotification groups at most.
func PublishToUserAndGroups(tx *gorm.DB, name Name, payload any, userID uuid.UUID, groupIDs []uuid.UUID) error {
	encodedPayload, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode payload of event %s: %w", name, err)
	}
	notification := Notification{Kind: KindEvent, Name: name, Payload: encodedPayload, UserID: userID}
	if len(groupIDs) == 0 {
		return publishNotification(tx, notification)
	}
	for notification.GroupIDs = range slices.Chunk(groupIDs, MaxGroupsPerNotification) {
		if err := publishNotification(tx, notification); err != nil {
			return err
		}
		notification.UserID = uuid.Nil
	}
	return nil
}

// PublishJoin subscribes the open sockets of userID to the events of groupID that follow it.
func PublishJoin(tx *gorm.DB, userID, groupID uuid.UUID) error {
	return publishNotification(tx, Notification{Kind: KindJoin, UserID: userID, GroupID: groupID})
}

// PublishLeave unsubscribes the open sockets of userID from the events of groupID that follow it.
func PublishLeave(tx *gorm.DB, userID, groupID uuid.UUID) error {
	return publishNotification(tx, Notification{Kind: KindLeave, UserID: userID, GroupID: groupID})
}

// PublishSessionRevocation closes the sockets of sessionID on every instance.
func PublishSessionRevocation(tx *gorm.DB, userID, sessionID uuid.UUID) error {
	return publishNotification(tx, Notification{Kind: KindSessionRevocation, UserID: userID, SessionID: sessionID})
}

// PublishUserRevocation closes every socket of userID on every instance.
func PublishUserRevocation(tx *gorm.DB, userID uuid.UUID) error {
	return publishNotification(tx, Notification{Kind: KindUserRevocation, UserID: userID})
}

// PublishOutboxWakeUp tells every instance that the outbox has due rows. PostgreSQL delivers
// identical notifications of one transaction once.
func PublishOutboxWakeUp(tx *gorm.DB) error {
	return publishNotification(tx, Notification{Kind: KindOutboxWakeUp})
}

func publishNotification(tx *gorm.DB, notification Notification) error {
	encoded, err := json.Marshal(notification)
	if err != nil {
		return fmt.Errorf("encode %s notification: %w", notification.Kind, err)
	}
	if err := tx.Exec("SELECT pg_notify(?, ?)", Channel, string(encoded)).Error; err != nil {
		return fmt.Errorf("publish %s notification: %w", notification.Kind, err)
	}
	return nil
}
