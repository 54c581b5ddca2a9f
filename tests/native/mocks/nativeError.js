export const createNativeError = (code, message) => Object.assign(new Error(message), {code});
