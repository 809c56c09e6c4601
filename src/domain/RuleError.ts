/** A refusal by a product rule. `message` is written for the user and shown as it is. */
export class RuleError extends Error {
  override readonly name = 'RuleError';

  /** @param field The name of the form field that the message belongs beside. */
  constructor(
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}
