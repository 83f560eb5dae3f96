// Keeps an unsent reply or reason in this tab while the staff member visits other pages or signs in again.
for (const textarea of document.querySelectorAll('textarea')) {
  const saveDraft = () => sessionStorage.setItem(textarea.id, textarea.value);
  if (textarea.value) {
    // The server has refused the form and returned its text.
    saveDraft();
  } else {
    textarea.value = sessionStorage.getItem(textarea.id) ?? '';
  }
  textarea.addEventListener('input', saveDraft);
  textarea.form.addEventListener('submit', () => sessionStorage.removeItem(textarea.id));
}

document.getElementById('sign-out').addEventListener('submit', () => sessionStorage.clear());
