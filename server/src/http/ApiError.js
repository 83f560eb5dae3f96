/** A refusal that reaches the client as an RFC 9457 problem document. */
export class ApiError extends Error {
  /**
   * @param {number} status HTTP status.
   * @param {string} code Stable snake_case code; the app maps it to translated text.
   * @param {string} detail Technical description that names parameters and values.
   * @param {object} [extensions] Additional members of the problem document.
   */
  constructor(status, code, detail, extensions = {}) {
    super(detail);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.extensions = extensions;
  }

  /** The title is the code in sentence case: `quote_expired` becomes "Quote expired". */
  toProblem() {
    const title = this.code[0].toUpperCase() + this.code.slice(1).replaceAll('_', ' ');
    return {
      type: `urn:daric:problem:${this.code}`,
      title,
      status: this.status,
      code: this.code,
      detail: this.message,
      ...this.extensions,
    };
  }
}
