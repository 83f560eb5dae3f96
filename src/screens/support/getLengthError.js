/** Returns a translated error for overlong `text`. An input's `maxLength` would truncate a paste silently. */
export const getLengthError = (t, { length }, maxLength) =>
  length > maxLength ? t('support.form.tooLong', { length, maxLength }) : null;
