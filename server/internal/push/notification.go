package push

import (
	"fmt"
	"time"

	"porchlight/server/api"
	"porchlight/server/internal/model"
)

const (
	gorushPlatformIOS     = 1
	gorushPlatformAndroid = 2

	channelSOS     = "sos"
	channelChecks  = "checks"
	channelUpdates = "updates"

	sosSound = "sos_alarm.wav"
)

// channelsByType follows the table in the PushType schema.
var channelsByType = map[api.PushType]string{
	api.PushTypeSOSStart:             channelSOS,
	api.PushTypeSOSTest:              channelSOS,
	api.PushTypeSOSCancel:            channelUpdates,
	api.PushTypeLocationCheck:        channelChecks,
	api.PushTypeLocationCheckOutcome: channelChecks,
	api.PushTypeNudge:                channelChecks,
	api.PushTypeGroupJoin:            channelUpdates,
	api.PushTypeSessionStart:         channelUpdates,
}

// notification is one entry of gorush's POST /api/push.
type notification struct {
	Platform int              `json:"platform"`
	Tokens   []string         `json:"tokens"`
	Data     notificationData `json:"data"`
	Android  *androidOptions  `json:"android,omitempty"`

	// The remaining fields are for iOS only. On Android, gorush would publish to an FCM topic named
	// Topic, and a title or sound would keep the message from reaching the app.
	Topic              string `json:"topic,omitempty"`
	PushType           string `json:"push_type,omitempty"`
	Priority           string `json:"priority,omitempty"`
	Title              string `json:"title,omitempty"`
	Message            string `json:"message,omitempty"`
	Sound              string `json:"sound,omitempty"`
	InterruptionLevel  string `json:"interruption_level,omitempty"`
	CollapseID         string `json:"collapse_id,omitempty"`
	Expiration         int64  `json:"expiration,omitempty"`
	IsContentAvailable bool   `json:"content_available,omitempty"`
}

// notificationData has the keys that expo-notifications reads. Body becomes content.data.
type notificationData struct {
	Body      api.PushPayload `json:"body"`
	Title     string          `json:"title,omitempty"`
	Message   string          `json:"message,omitempty"`
	ChannelID string          `json:"channelId,omitempty"`
	Tag       string          `json:"tag,omitempty"`
}

type androidOptions struct {
	Priority string `json:"priority"`
	TTL      string `json:"ttl"`
}

func buildNotification(session model.Session, message Message, iosBundleID string, now time.Time) notification {
	entry := notification{
		Tokens: []string{*session.PushToken},
		Data:   notificationData{Body: api.PushPayload{Type: message.Type, ID: message.ID}},
	}
	if *session.PushPlatform == api.PushPlatformAndroid {
		entry.addAndroidFields(message, now)
	} else {
		entry.addIOSFields(message, iosBundleID)
	}
	return entry
}

func (n *notification) addAndroidFields(message Message, now time.Time) {
	n.Platform = gorushPlatformAndroid
	n.Android = &androidOptions{Priority: "high", TTL: fmt.Sprintf("%.0fs", max(0, message.ExpiresAt.Sub(now).Seconds()))}
	if message.isDataOnly() {
		return
	}
	n.Data.Title = message.Title
	n.Data.Message = message.Body
	n.Data.ChannelID = channelsByType[message.Type]
	n.Data.Tag = message.ID.String()
}

func (n *notification) addIOSFields(message Message, bundleID string) {
	n.Platform = gorushPlatformIOS
	n.Topic = bundleID
	n.Expiration = message.ExpiresAt.Unix()
	if message.isDataOnly() {
		n.PushType, n.Priority, n.IsContentAvailable = "background", "normal", true
		return
	}
	n.PushType, n.Priority = "alert", "high"
	n.Title, n.Message = message.Title, message.Body
	n.CollapseID = message.ID.String()
	n.Sound = "default"
	if message.IsSOS() {
		n.Sound = sosSound
	}
	if message.IsSOS() || message.Type == api.PushTypeLocationCheck {
		n.InterruptionLevel = "time-sensitive"
	}
}
