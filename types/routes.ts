/** Derives the options and result of a request from the generated OpenAPI paths. */
import type { Paths } from './index';

export type HttpMethod = 'get' | 'post' | 'patch' | 'delete';

export type RouteWith<Method extends HttpMethod> = {
  [Route in keyof Paths]: Paths[Route][Method] extends { responses: unknown } ? Route : never;
}[keyof Paths];

export type QueryOf<Route extends keyof Paths> = Paths[Route]['get'] extends { parameters: { query?: infer Query } }
  ? NonNullable<Query>
  : never;

export type BodyOf<Route extends keyof Paths, Method extends HttpMethod> = Paths[Route][Method] extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body
  : undefined;

export type ResponseOf<Route extends keyof Paths, Method extends HttpMethod> = Paths[Route][Method] extends {
  responses:
    { 200: { content: { 'application/json': infer Body } } } | { 201: { content: { 'application/json': infer Body } } };
}
  ? Body
  : void;

export interface RequestOptions<Route extends keyof Paths, Method extends HttpMethod> {
  path?: Paths[Route][Method] extends { parameters: { path: infer Parameters } } ? Parameters : never;
  query?: QueryOf<Route>;
  body?: BodyOf<Route, Method>;
  idempotencyKey?: string;
}
