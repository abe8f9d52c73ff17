import type { RouteDefinitions } from '../routeDefinition';

export type FeedbackParamList = Record<never, never>;

export const feedbackRoutes: RouteDefinitions<FeedbackParamList> = {};
