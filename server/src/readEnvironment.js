import { cleanEnv, makeValidator } from 'envalid';

/** Unlike envalid's `url`, its error omits the value, which can hold a password. */
export const createUrlValidator = (...schemes) =>
  makeValidator((text) => {
    if (!URL.canParse(text) || !schemes.some((scheme) => text.startsWith(`${scheme}://`))) {
      throw new Error(`The value is not a URL with the scheme ${schemes.join(' or ')}`);
    }
    return text;
  });

/**
 * Returns the validated variables, or throws one error that names each invalid one.
 * An empty variable counts as unset.
 */
export function readEnvironment(environment, validators) {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, text]) => text !== ''),
  );
  const describeProblem = ([name, error]) =>
    variables[name] === undefined ? `${name} is required` : `${name}: ${error.message}`;

  return cleanEnv(variables, validators, {
    reporter({ errors }) {
      const problems = Object.entries(errors).map(describeProblem);
      if (problems.length > 0) {
        throw new Error(problems.join('; '));
      }
    },
  });
}
