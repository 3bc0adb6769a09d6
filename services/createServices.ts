import type { Adapters, BackgroundTaskHandlers } from '@/adapters/types';

import { createAccountService } from './account/createAccountService';
import { createActivityService } from './activity/createActivityService';
import { createAlertsService } from './alerts/createAlertsService';
import { createCheckInsService } from './checkIns/createCheckInsService';
import { createChecksService } from './checks/createChecksService';
import { createServiceContext, type ServiceOptions } from './createServiceContext';
import { createGroupsService } from './groups/createGroupsService';
import { createMapService } from './map/createMapService';
import { createNudgesService } from './nudges/createNudgesService';
import { createPermissionsService } from './permissions/createPermissionsService';
import { createPinService } from './pin/createPinService';
import { createPushService } from './push/createPushService';
import { createSessionService } from './session/createSessionService';
import { createSosService } from './sos/createSosService';

/** Creates the app's logic and starts restoring it from storage. Call once, with or without a UI. */
export function createServices(adapters: Adapters, options: ServiceOptions) {
  const { context, sessionManager, dispose } = createServiceContext(adapters, options);
  const session = createSessionService(context, sessionManager);
  const permissions = createPermissionsService(context);
  const groups = createGroupsService(context);
  const checkIns = createCheckInsService(context, permissions);
  const alerts = createAlertsService(context);
  const pin = createPinService(context, session);
  const sos = createSosService(context, { alerts, permissions, pin, session });
  const checks = createChecksService(context, { checkIns, permissions, session });
  const push = createPushService(context, { alerts, checks });

  const backgroundTaskHandlers: BackgroundTaskHandlers = {
    handleLocationFixes: sos.handleLocationFixes,
    handlePush: push.handlePush,
  };

  return {
    ...backgroundTaskHandlers,
    adapters,
    apiUrl: context.apiUrl,
    dispose,
    account: createAccountService(context, session),
    activity: createActivityService(context),
    alerts,
    checkIns,
    checks,
    groups,
    map: createMapService(context),
    nudges: createNudgesService(context, checkIns),
    permissions,
    pin,
    push,
    session,
    sos,
  };
}

export type Services = ReturnType<typeof createServices>;
