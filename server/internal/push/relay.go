package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"

	"porchlight/server/internal/model"
)

const (
	relayTimeout            = 10 * time.Second
	relayPath               = "/api/push"
	maxRelayIdleConnections = 50
	maxRelayResponseBytes   = 1 << 20
)

// deadTokenErrors are the APNs reasons and FCM texts for a token that will never work again.
// BadDeviceToken is absent because a misconfigured relay causes it too.
var deadTokenErrors = []string{
	"Unregistered",
	"ExpiredToken",
	"NotRegistered",
	"Requested entity was not found",
	"not a valid FCM registration token",
}

type relayResponse struct {
	Counts int `json:"counts"`
	Logs   []struct {
		Type  string `json:"type"`
		Error string `json:"error"`
	} `json:"logs"`
}

// RelayGateway is the Gateway that posts to a gorush relay.
type RelayGateway struct {
	*TokenStore
	client      *http.Client
	endpoint    string
	iosBundleID string
}

// NewRelayGateway returns a Gateway for the relay at relayURL, with or without gorush's /api/push.
func NewRelayGateway(tokens *TokenStore, relayURL, iosBundleID string) *RelayGateway {
	transport := &http.Transport{MaxIdleConnsPerHost: maxRelayIdleConnections, IdleConnTimeout: time.Minute}
	return &RelayGateway{
		TokenStore:  tokens,
		client:      &http.Client{Transport: transport, Timeout: relayTimeout},
		endpoint:    strings.TrimSuffix(strings.TrimSuffix(relayURL, "/"), relayPath) + relayPath,
		iosBundleID: iosBundleID,
	}
}

// Send implements Gateway, and removes the tokens that the relay reports as dead.
func (g *RelayGateway) Send(ctx context.Context, userID uuid.UUID, message Message) error {
	sessions, err := g.ListRecipients(ctx, userID, message)
	if err != nil {
		return err
	}
	errs := make([]error, len(sessions))
	var requests sync.WaitGroup
	for index, session := range sessions {
		requests.Go(func() { errs[index] = g.sendToSession(ctx, session, message) })
	}
	requests.Wait()

	var deliveredSessionIDs []uuid.UUID
	for index, session := range sessions {
		if errs[index] == nil {
			deliveredSessionIDs = append(deliveredSessionIDs, session.ID)
		}
	}
	err = errors.Join(errs...)
	if err != nil && len(deliveredSessionIDs) > 0 {
		return &PartialDeliveryError{DeliveredSessionIDs: deliveredSessionIDs, Err: err}
	}
	return err
}

func (g *RelayGateway) sendToSession(ctx context.Context, session model.Session, message Message) error {
	response, err := g.postNotification(ctx, buildNotification(session, message, g.iosBundleID, g.db.NowFunc()))
	if err != nil {
		return err
	}
	// gorush answers 200 whatever happens, and does not count a platform that it has disabled.
	if response.Counts == 0 {
		return fmt.Errorf("push relay has platform %s disabled", *session.PushPlatform)
	}
	for _, entry := range response.Logs {
		if entry.Type != "failed-push" {
			continue
		}
		if slices.ContainsFunc(deadTokenErrors, func(text string) bool { return strings.Contains(entry.Error, text) }) {
			return g.removeDeadToken(ctx, *session.PushToken)
		}
		// A transport error quotes APNs's URL, which ends in the token.
		return fmt.Errorf("push to session %s: %s", session.ID, strings.ReplaceAll(entry.Error, *session.PushToken, "[token]"))
	}
	return nil
}

func (g *RelayGateway) postNotification(ctx context.Context, entry notification) (relayResponse, error) {
	body, err := json.Marshal(map[string][]notification{"notifications": {entry}})
	if err != nil {
		return relayResponse{}, fmt.Errorf("encode relay request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.endpoint, bytes.NewReader(body))
	if err != nil {
		return relayResponse{}, fmt.Errorf("build relay request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")

	response, err := g.client.Do(request)
	if err != nil {
		return relayResponse{}, fmt.Errorf("post to push relay: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return relayResponse{}, fmt.Errorf("push relay answered with status %d", response.StatusCode)
	}
	var result relayResponse
	if err := json.NewDecoder(io.LimitReader(response.Body, maxRelayResponseBytes)).Decode(&result); err != nil {
		return relayResponse{}, fmt.Errorf("decode relay response: %w", err)
	}
	return result, nil
}
