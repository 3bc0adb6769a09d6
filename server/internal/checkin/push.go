package checkin

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/model"
	"porchlight/server/internal/outbox"
	"porchlight/server/internal/push"
	"porchlight/server/internal/query"
)

const outcomePushLifetime = time.Hour

// pushPrompt tells each of the target's phones about check, and what its timeout will do. It does
// the same work whatever the target's settings are, so that the request's duration reveals none.
func pushPrompt(tx *gorm.DB, check model.LocationCheck, requester model.User) error {
	var group model.Group
	if err := tx.Take(&group, "id = ?", check.GroupID).Error; err != nil {
		return fmt.Errorf("read group %s: %w", check.GroupID, err)
	}
	membership, err := query.RequireMembership(tx, check.GroupID, check.TargetID)
	if err != nil {
		return err
	}
	mainSessions, err := findMainSessions(tx, check.TargetID)
	if err != nil {
		return err
	}
	mainSession := mainSessions[check.TargetID]
	capability := mainSession.TimeoutShareCapability
	if !membership.IsTimeoutShareEnabled {
		capability = api.TimeoutShareCapabilityNone
	}

	mainPrompt := push.Message{
		Type:      api.PushTypeLocationCheck,
		ID:        check.ID,
		Title:     requester.GetDisplayName() + " asks you to check in",
		ExpiresAt: check.ExpiresAt,
	}
	otherPrompt := mainPrompt
	timeout := check.ExpiresAt.Sub(check.CreatedAt)
	mainPrompt.Body = describeTimeout(timeout, capability, "this phone", group.Name)
	mainPrompt.SessionID = &mainSession.ID
	otherPrompt.Body = describeTimeout(timeout, capability, "your main phone", group.Name)
	otherPrompt.ExcludedSessionID = &mainSession.ID

	targetIDs := []uuid.UUID{check.TargetID}
	if err := outbox.EnqueuePush(tx, targetIDs, mainPrompt); err != nil {
		return err
	}
	return outbox.EnqueuePush(tx, targetIDs, otherPrompt)
}

// pushCancellation tells the target's phones that check is cancelled.
func pushCancellation(tx *gorm.DB, check model.LocationCheck) error {
	requester, err := query.GetCaller(tx, check.RequesterID)
	if err != nil {
		return err
	}
	return replacePrompt(tx, check, push.Message{
		Title: requester.GetDisplayName() + " cancelled their check",
		Body:  "You don't need to answer it, and it won't share your location.",
	})
}

// pushAnswer tells the target's other phones that answeringSessionID has answered check.
func pushAnswer(tx *gorm.DB, check model.LocationCheck, answeringSessionID uuid.UUID) error {
	return replacePrompt(tx, check, push.Message{
		Title:             "You checked in on another phone",
		Body:              "That answered the check, and nothing more will be shared.",
		ExcludedSessionID: &answeringSessionID,
	})
}

// replacePrompt pushes message with the prompt's type and id, so that it replaces the notification
// which says that a location will be shared. The caller holds the target's lock.
func replacePrompt(tx *gorm.DB, check model.LocationCheck, message push.Message) error {
	targetIDs := []uuid.UUID{check.TargetID}
	if err := outbox.DiscardNonUrgent(tx, targetIDs, check.ID); err != nil {
		return err
	}
	message.Type, message.ID, message.ExpiresAt = api.PushTypeLocationCheck, check.ID, tx.NowFunc().Add(outcomePushLifetime)
	return outbox.EnqueuePush(tx, targetIDs, message)
}

// describeTimeout states what the main phone, called phoneName, does if the check is not answered.
func describeTimeout(timeout time.Duration, capability api.TimeoutShareCapability, phoneName, groupName string) string {
	condition := "If you don't answer within " + formatTimeout(timeout)
	switch capability {
	case api.TimeoutShareCapabilityBackground:
		return fmt.Sprintf("%s, %s will try to share your location once with %s, even while locked.", condition, phoneName, groupName)
	case api.TimeoutShareCapabilityForeground:
		return fmt.Sprintf("%s, %s shares your location once with %s, but only if Porchlight is open on it.", condition, phoneName, groupName)
	default:
		return fmt.Sprintf(`%s, %s will see "No answer". Your location won't be shared.`, condition, groupName)
	}
}

func formatTimeout(timeout time.Duration) string {
	if timeout > time.Minute && timeout%time.Minute == 0 {
		return fmt.Sprintf("%.0f minutes", timeout.Minutes())
	}
	return fmt.Sprintf("%.0f seconds", timeout.Seconds())
}

// pushWakeUps wakes the main phone of each waiting check's target. It ignores the target's switch:
// a phone that is not woken reports later, and the requester could measure that.
func pushWakeUps(tx *gorm.DB, checks []model.LocationCheck) error {
	if len(checks) == 0 {
		return nil
	}
	targetIDs := make([]uuid.UUID, len(checks))
	for index, check := range checks {
		targetIDs[index] = check.TargetID
	}
	mainSessions, err := findMainSessions(tx, targetIDs...)
	if err != nil {
		return err
	}

	for _, check := range checks {
		mainSession, isSignedIn := mainSessions[check.TargetID]
		if !isSignedIn {
			continue
		}
		err := outbox.EnqueuePush(tx, []uuid.UUID{check.TargetID}, push.Message{
			Type:      api.PushTypeLocationCheckExpired,
			ID:        check.ID,
			ExpiresAt: check.ExpiresAt.Add(model.TimeoutShareWindow),
			SessionID: &mainSession.ID,
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// pushOutcome tells the requester how check was resolved. hasCheckedIn reports whether the target
// has just checked in to the check's group, which can also happen after the timeout.
func pushOutcome(tx *gorm.DB, check model.LocationCheck, target model.User, hasCheckedIn bool) error {
	name := target.GetDisplayName()
	hasLocation := check.Outcome == api.LocationCheckOutcomeLocationShared
	isAnswered := check.State == api.LocationCheckStateAnswered
	message := push.Message{Type: api.PushTypeLocationCheckOutcome, ID: check.ID, ExpiresAt: tx.NowFunc().Add(outcomePushLifetime)}
	switch {
	case isAnswered && hasLocation:
		message.Title, message.Body = name+" checked in", "They answered your check and shared their location."
	case isAnswered:
		message.Title, message.Body = name+" checked in", "They answered your check without a location."
	case hasCheckedIn:
		message.Title, message.Body = name+" checked in", "Their check-in arrived after your check timed out."
	case hasLocation:
		message.Title, message.Body = name+" didn't answer", "Their location was shared after timeout."
	default:
		message.Title, message.Body = name+" didn't answer", "No location available."
	}
	return outbox.EnqueuePush(tx, []uuid.UUID{check.RequesterID}, message)
}

// findMainSessions returns the main phone of each of userIDs that has one, by user id.
func findMainSessions(tx *gorm.DB, userIDs ...uuid.UUID) (map[uuid.UUID]model.Session, error) {
	var sessions []model.Session
	if err := tx.Where("user_id IN ? AND is_main_phone", userIDs).Find(&sessions).Error; err != nil {
		return nil, fmt.Errorf("read the main sessions of %d users: %w", len(userIDs), err)
	}
	sessionsByUserID := make(map[uuid.UUID]model.Session, len(sessions))
	for _, session := range sessions {
		sessionsByUserID[session.UserID] = session
	}
	return sessionsByUserID, nil
}
