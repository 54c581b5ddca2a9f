/** A write or an export refused by a business rule. `errorCode` selects the message for the user. */
export class RuleError extends Error {
  constructor(errorCode, message) {
    super(message);
    this.errorCode = errorCode;
  }
}
