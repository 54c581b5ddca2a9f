import {ar} from '~translations/ar';

/** An error code may carry a limit after a colon: "too_long:80". */
export const formatError = errorCode => {
  const [code, limit] = errorCode.split(':');
  return limit ? ar.errors[code](Number(limit)) : ar.errors[code];
};
