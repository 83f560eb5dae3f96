import express from 'express';
import { contentSecurityPolicy } from 'helmet';
import { createErrorPageHandler, throwNotFound } from './http/errors.js';
import { createPageRenderer } from './http/pageRenderer.js';
import { createSessionMiddleware, requireAdmin } from './http/sessionMiddleware.js';
import { createStaticRouter } from './http/staticRouter.js';
import { createAuditRouter } from './routes/auditRoutes.js';
import { createDepositRouter } from './routes/depositRoutes.js';
import { createEventRouter } from './routes/eventRoutes.js';
import { createMarketRouter } from './routes/marketRoutes.js';
import { createRequestRouter } from './routes/requestRoutes.js';
import { createSignInRouter } from './routes/signInRoutes.js';
import { createSolvencyRouter } from './routes/solvencyRoutes.js';
import { createTraderRouter } from './routes/traderRoutes.js';
import { createTreasuryRouter } from './routes/treasuryRoutes.js';
import { createVerificationRouter } from './routes/verificationRoutes.js';
import { createWithdrawalRouter } from './routes/withdrawalRoutes.js';

const MAX_FORM_BODY_SIZE = '64kb';

const CSP_DIRECTIVES = {
  defaultSrc: ["'none'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
  connectSrc: ["'self'"],
  fontSrc: ["'self'"],
  formAction: ["'self'"],
  imgSrc: ["'self'"],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'"],
};

function preventCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

export function createConsoleRouter(consoleContext) {
  const session = createSessionMiddleware(consoleContext);
  const context = { ...consoleContext, session, renderPage: createPageRenderer(consoleContext) };
  return express
    .Router()
    .use(contentSecurityPolicy({ useDefaults: false, directives: CSP_DIRECTIVES }))
    .use('/static', createStaticRouter())
    .use(preventCaching, session.loadSession)
    .use(express.urlencoded({ limit: MAX_FORM_BODY_SIZE }), session.verifyCsrfToken)
    .use(createSignInRouter(context))
    .use(
      session.requireStaff,
      createEventRouter(context),
      createRequestRouter(context),
      createVerificationRouter(context),
      createTraderRouter(context),
    )
    .use('/withdrawals', requireAdmin, createWithdrawalRouter(context))
    .use('/deposits', requireAdmin, createDepositRouter(context))
    .use('/markets', requireAdmin, createMarketRouter(context))
    .use('/treasury', requireAdmin, createTreasuryRouter(context))
    .use('/solvency', requireAdmin, createSolvencyRouter(context))
    .use('/audit', requireAdmin, createAuditRouter(context))
    .use(throwNotFound)
    .use(createErrorPageHandler(context));
}
