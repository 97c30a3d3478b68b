/** Input or an edit that breaks a rule. Its message is written for the user, and nothing was changed. */
export class Refusal extends Error {
  override name = 'Refusal';
}
