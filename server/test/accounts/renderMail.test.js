import { expect, test } from 'vitest';
import { assertTemplateExists, renderMail } from '../../src/mail/renderMail.js';

const renderRejection = (reason) => renderMail('accounts.verificationRejected', 'en', { reason });

test('a code starts the subject and appears in both parts', () => {
  expect(renderMail('auth.signInCode', 'en', { code: '012345' })).toEqual({
    subject: expect.stringMatching(/^012345 /),
    text: expect.stringContaining('012345'),
    html: expect.stringContaining('012345'),
  });
});

test('markup in a value is escaped in the HTML part only', () => {
  const { text, html } = renderRejection('<b>Blurred</b>');
  expect(text).toContain('<b>Blurred</b>');
  expect(html).toContain('&lt;b&gt;Blurred&lt;/b&gt;');
});

test('template syntax in a value stays literal', () => {
  const reason = '{{reason}} $t(layout.footer) $&';
  expect(renderRejection(reason).text).toContain(reason);
});

test('the utc format gives a time in UTC', () => {
  const { text } = renderMail('auth.pinChanged', 'en', { holdUntil: '2026-03-04T17:05:00.000Z' });
  expect(text).toContain('March 4, 2026 at 17:05 UTC');
});

test('assertTemplateExists names an unknown template', () => {
  expect(() => assertTemplateExists('auth.unknown')).toThrow('template=auth.unknown');
});
