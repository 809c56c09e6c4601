import express, { Router } from 'express';
import { z } from 'zod';

import { createDriveRouter } from './driveRouter.js';
import { type FakeGoogleAccount, FakeGoogleState, revokeAccess } from './FakeGoogleState.js';
import { createOAuthRouter } from './oauthRouter.js';
import { CONTROL_LABELS, renderControlsPage } from './pages.js';

type ControlAction = keyof typeof CONTROL_LABELS;

const CONTROL_ACTIONS: Record<ControlAction, (account: FakeGoogleAccount) => void> = {
  revokeAccess,
  fillDrive: (account) => {
    account.isDriveFull = true;
  },
  failRequests: (account) => {
    account.isDriveUnavailable = true;
  },
  clearFaults: (account) => {
    account.isDriveFull = false;
    account.isDriveUnavailable = false;
  },
  deleteFiles: (account) => {
    account.files = [];
  },
};

const controlFormSchema = z.object({
  emailAddress: z.email(),
  action: z.enum(Object.keys(CONTROL_LABELS) as ControlAction[]),
});

export interface FakeGoogle {
  router: Router;
  state: FakeGoogleState;
}

/** An in-memory fake of Google's OAuth and Drive endpoints, with a page of faults at `/controls`. */
export function createFakeGoogle(): FakeGoogle {
  const state = new FakeGoogleState();
  const router = Router().use(createOAuthRouter(state), createDriveRouter(state));

  router.get('/controls', (_request, response) => {
    response.send(renderControlsPage(state.listAccounts()));
  });

  router.post('/controls', express.urlencoded(), (request, response) => {
    const { emailAddress, action } = controlFormSchema.parse(request.body);
    CONTROL_ACTIONS[action](state.getAccount(emailAddress));
    response.redirect(303, request.originalUrl);
  });

  return { router, state };
}
