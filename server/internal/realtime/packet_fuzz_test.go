package realtime

import (
	"bytes"
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/internal/event"
)

func FuzzDecodeClientPacket(f *testing.F) {
	for _, seed := range []string{
		"", "1", "2", "3", "3probe", "4", "40", "41", "40null", "40[]", "40{", `40{"token":"a.b.c"}`, `40{"token":7}`,
		`40{"TOKEN":"a"}`, `40/admin,{"token":"a"}`, `42["name"]`, `420["name"]`, `451-["name"]`, "40{\"token\":\"\xff\"}",
	} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, message []byte) {
		packet, err := decodeClientPacket(message)

		if err != nil {
			require.ErrorIs(t, err, errMalformedPacket)
			require.Zero(t, packet)
			return
		}
		require.NotZero(t, packet.packetType)
		require.Equal(t, bytes.HasPrefix(message, connectPrefix), packet.packetType == packetTypeConnect)
		if packet.token != "" {
			require.True(t, json.Valid(message[len(connectPrefix):]))
		}
	})
}

func FuzzEventPacketKeepsItsPayload(f *testing.F) {
	for _, seed := range []string{"", `"]42["sos:cancel",{}]`, "line\nbreak\u2028", "%s", "\x00\x1e", "🙂"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, userText string) {
		payload, err := json.Marshal(map[string]string{"placeLabel": userText})
		require.NoError(t, err)

		data, isEvent := bytes.CutPrefix(encodeEventPacket(event.NameCheckIn, payload), eventPrefix)

		var arguments []json.RawMessage
		require.True(t, isEvent)
		require.NoError(t, json.Unmarshal(data, &arguments))
		require.Equal(t, []json.RawMessage{[]byte(`"checkin"`), payload}, arguments)
	})
}
