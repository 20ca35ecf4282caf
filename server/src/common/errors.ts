/** Values that the app needs to word the error. `field` names the request field that caused it. */
export type ErrorDetails = Record<string, unknown> & {field?: string};

/** An expected failure. `message` is for developers; the app turns `code` into the user's words. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

export class BadRequestError extends ApiError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(400, code, message, details);
  }
}

export class UnauthorizedError extends ApiError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(401, code, message, details);
  }
}

export class ForbiddenError extends ApiError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(403, code, message, details);
  }
}

export class NotFoundError extends ApiError {
  constructor(entityName: string, id: string) {
    super(404, 'NOT_FOUND', `${entityName} ${id} does not exist`, {entityName});
  }
}

export class ConflictError extends ApiError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(409, code, message, details);
  }
}

export class TooManyRequestsError extends ApiError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(429, code, message, details);
  }
}

export class ServiceUnavailableError extends ApiError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(503, code, message, details);
  }
}

export class ClientIdInUseError extends BadRequestError {
  constructor() {
    super('CLIENT_ID_IN_USE', 'clientId belongs to a different request', {field: 'clientId'});
  }
}
