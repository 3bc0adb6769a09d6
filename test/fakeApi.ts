import type { CheckInRequest, Group, ServerConfig, SosAlert, User } from '@/api/generated';

import { buildCheckIn, buildTime } from './builders';
import { buildFailure, buildSuccess, createFakeHttpServer } from './fakeHttpServer';

export type ServerData = { user: User; groups: Group[]; alerts: SosAlert[]; config: ServerConfig };

function findById(records: { id: string }[], id: string | undefined) {
  const record = records.find((each) => each.id === id);
  return record ? buildSuccess(record) : buildFailure(404, 'not_found');
}

/**
 * A scriptable server whose reads return `data`, which a test may change at any time. It holds no
 * rules: sign-in and check-ins always succeed, and each test scripts the other writes that it needs.
 */
export function createFakeApi(data: ServerData) {
  const server = Object.assign(createFakeHttpServer(), { data });
  let tokenCount = 0;
  const issueToken = () => `token-${(tokenCount += 1)}`;

  server.respond('POST /auth/request-code', buildSuccess());
  server.respond('POST /auth/verify', () => buildSuccess({ token: issueToken(), user: data.user }));
  server.respond('POST /auth/refresh', () => buildSuccess({ token: issueToken() }));
  server.respond('POST /auth/sign-out', buildSuccess());
  server.respond('GET /config', () => buildSuccess(data.config));
  server.respond('GET /me', () => buildSuccess(data.user));
  server.respond('PUT /me/push-registration', buildSuccess());
  server.respond('DELETE /me/push-registration', buildSuccess());
  server.respond('GET /me/location-shares', buildSuccess({ shares: [], nextCursor: null }));
  server.respond('GET /activity', buildSuccess({ entries: [], nextCursor: null }));
  server.respond('GET /groups', () => buildSuccess({ groups: data.groups }));
  server.respond('GET /groups/:id', ({ params }) => findById(data.groups, params.id));
  server.respond('GET /groups/:id/members/:userId/checkins', buildSuccess({ checkIns: [] }));
  server.respond('GET /location-checks/:id', ({ params }) =>
    findById(
      data.groups.flatMap((group) => group.locationChecks),
      params.id,
    ),
  );
  server.respond('GET /sos', () =>
    buildSuccess({ alerts: data.alerts.filter((alert) => alert.state === 'active') }),
  );
  server.respond('GET /sos/:id', ({ params }) => findById(data.alerts, params.id));
  server.respond<CheckInRequest>('POST /checkins', ({ body }) => {
    const { lat = null, lng = null, accuracyM = null, placeLabel = null } = body;
    const fields = { lat, lng, accuracyM, placeLabel, createdAt: buildTime(server.clockOffsetMs) };
    const checkIns = body.groupIds.map((groupId) =>
      buildCheckIn({ ...fields, id: `${body.id}-${groupId}`, groupId, userId: data.user.id }),
    );
    return buildSuccess({ checkIns });
  });

  return server;
}

export type FakeApi = ReturnType<typeof createFakeApi>;
