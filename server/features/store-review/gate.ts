import { type RequestHandler, Router } from 'express';
import { REVIEWER_TOKEN_PREFIX } from '@/server/features/accounts/reviewers';
import { forbidden } from '@/shared/contract/api-error';

const passOthersOn: RequestHandler = ({ headers }, _response, next) =>
  next(headers.authorization?.startsWith(`Bearer ${REVIEWER_TOKEN_PREFIX}`) ? undefined : 'router');

const refuse: RequestHandler = () => {
  throw forbidden('The review account belongs to no company, so it has no HR, approver or records to do this with.');
};

/** Gives a reviewer's requests to `api` alone, so that none reaches a handler that reads the company's records. */
export const onlyForReviewers = (api: Router) => Router().use(passOthersOn, api, refuse);
